package symbolic

import (
	"math/big"

	"querent/internal/solver/expr"
)

// maxTrialDivisor makes factorization complete up to 10^12.
const maxTrialDivisor = 1_000_000

// PrimePower is one factor of a prime factorization.
type PrimePower struct {
	Prime    int64
	Exponent int64
}

// ComputeLCM returns the least common multiple of two positive integers.
func ComputeLCM(a, b *big.Int) *big.Int {
	result := new(big.Int).GCD(nil, nil, a, b)
	return result.Mul(result.Quo(a, result), b)
}

// FactorInteger returns the prime factorization of a positive integer in increasing order.
func FactorInteger(number *big.Int) ([]PrimePower, error) {
	if !number.IsInt64() {
		return nil, expr.ErrTooLarge
	}
	var factors []PrimePower
	remaining := number.Int64()
	for divisor := int64(2); divisor*divisor <= remaining; divisor += 1 + divisor%2 {
		if divisor > maxTrialDivisor {
			if !big.NewInt(remaining).ProbablyPrime(0) { // exact below 2^64
				return nil, expr.ErrTooLarge
			}
			break
		}
		exponent := int64(0)
		for ; remaining%divisor == 0; remaining /= divisor {
			exponent++
		}
		if exponent > 0 {
			factors = append(factors, PrimePower{divisor, exponent})
		}
	}
	if remaining > 1 {
		factors = append(factors, PrimePower{remaining, 1})
	}
	return factors, nil
}
