package symbolic

import (
	"math"
	"math/big"
	"math/bits"
	"math/cmplx"

	"gonum.org/v1/gonum/mat"

	"querent/internal/solver/expr"
)

// maxCoefficientBitCount keeps the rounding error of the numeric roots far below one half.
const maxCoefficientBitCount = 40

// factorUnivariate finds the complex roots numerically and tries each subset of them, smallest
// first, as the roots of a factor with integer coefficients. Exact division confirms each factor.
func factorUnivariate(p Polynomial, variable string) ([]Factor, error) {
	squareFree, err := removeRepeatedFactors(p, variable)
	if err != nil {
		return nil, err
	}
	coefficients, err := squareFree.ListRationalCoefficients(variable)
	if err != nil {
		return nil, err
	}
	roots, err := approximateRoots(coefficients)
	if err != nil {
		return nil, err
	}
	leading, _ := coefficients[len(roots)].Float64()
	var factors []Factor
	unusedRoots := uint(1)<<len(roots) - 1
	for size := 1; 2*size <= bits.OnesCount(unusedRoots); size++ {
		for subset := uint(1); subset < 1<<len(roots); subset++ {
			if bits.OnesCount(subset) != size || subset&^unusedRoots != 0 {
				continue
			}
			if candidate := buildCandidate(leading, roots, subset, variable); candidate != nil {
				if quotient, remainder := squareFree.divide(candidate); len(remainder) == 0 {
					factors = append(factors, Factor{Base: candidate})
					squareFree = quotient
					unusedRoots &^= subset
				}
			}
		}
	}
	if !squareFree.IsOne() {
		factors = append(factors, Factor{Base: squareFree})
	}
	factors, _ = divideOut(p, factors)
	return factors, nil
}

// removeRepeatedFactors divides p by its greatest common divisor with its derivative.
func removeRepeatedFactors(p Polynomial, variable string) (Polynomial, error) {
	coefficients, err := p.ListRationalCoefficients(variable)
	if err != nil || len(coefficients) < 2 {
		return nil, expr.ErrUnsupported
	}
	derivative := make([]*big.Rat, len(coefficients)-1)
	for degree := range derivative {
		derivative[degree] = new(big.Rat).Mul(coefficients[degree+1], big.NewRat(int64(degree+1), 1))
	}
	divisor, next := p, fromCoefficients(derivative, variable)
	for len(next) > 0 {
		_, remainder := divisor.divide(next)
		divisor, next = next, remainder
	}
	quotient, _ := p.divide(divisor)
	return quotient.removeNumericContent(), nil
}

func (p Polynomial) removeNumericContent() Polynomial {
	content, _ := p.SplitContent()
	return p.Scale(new(big.Rat).Inv(content[0].Coefficient))
}

func fromCoefficients(coefficients []*big.Rat, variable string) Polynomial {
	terms := make([]Term, len(coefficients))
	for degree, coefficient := range coefficients {
		terms[degree] = newTerm(coefficient, []power{newPower(expr.NewVariable(variable), big.NewRat(int64(degree), 1))})
	}
	return collectTerms(terms)
}

// approximateRoots returns the eigenvalues of the companion matrix.
func approximateRoots(coefficients []*big.Rat) ([]complex128, error) {
	degree := len(coefficients) - 1
	companion := mat.NewDense(degree, degree, nil)
	for row := range degree {
		if max(coefficients[row].Num().BitLen(), coefficients[degree].Num().BitLen()) > maxCoefficientBitCount {
			return nil, expr.ErrTooLarge
		}
		ratio, _ := new(big.Rat).Quo(coefficients[row], coefficients[degree]).Float64()
		companion.Set(row, degree-1, -ratio)
		if row > 0 {
			companion.Set(row, row-1, 1)
		}
	}
	var decomposition mat.Eigen
	if !decomposition.Factorize(companion, mat.EigenNone) {
		return nil, expr.ErrUnsupported
	}
	return decomposition.Values(nil), nil
}

// buildCandidate returns the primitive part of leading × ∏(x − root) over the roots in subset, or
// nil when its coefficients are not close to integers.
func buildCandidate(leading float64, roots []complex128, subset uint, variable string) Polynomial {
	product := []complex128{complex(leading, 0)}
	for index, root := range roots {
		if subset&(1<<index) != 0 {
			product = append([]complex128{0}, product...)
			for degree := range len(product) - 1 {
				product[degree] -= root * product[degree+1]
			}
		}
	}
	coefficients := make([]*big.Rat, len(product))
	for degree, value := range product {
		rounded := math.Round(real(value))
		if !(cmplx.Abs(value-complex(rounded, 0)) < 0.1) {
			return nil
		}
		coefficients[degree] = new(big.Rat).SetFloat64(rounded)
	}
	return fromCoefficients(coefficients, variable).removeNumericContent()
}
