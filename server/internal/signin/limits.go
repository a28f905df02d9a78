package signin

import (
	"context"
	"fmt"
	"time"
)

const limitWindow = time.Hour

// limit caps an action per limitWindow. Counters belong to an address or a client, not to a
// request, so neither a resend nor a new request resets them.
type limit struct {
	action        string
	maxPerAddress int
	maxPerClient  int
}

var (
	sendLimit    = limit{action: "send", maxPerAddress: 5, maxPerClient: 30}
	attemptLimit = limit{action: "attempt", maxPerAddress: 10, maxPerClient: 50}
)

// consumeLimit counts one action, or returns errLimitExceeded. The client is checked first, so
// that a blocked client cannot use up the limits of more addresses.
func (s *Service) consumeLimit(ctx context.Context, limit limit, email, clientKey string) error {
	if err := s.incrementCounter(ctx, limit.action, clientKey, limit.maxPerClient); err != nil {
		return err
	}
	return s.incrementCounter(ctx, limit.action, email, limit.maxPerAddress)
}

func (s *Service) incrementCounter(ctx context.Context, action, subject string, maxCount int) error {
	now := s.options.Now()
	result, err := s.pool.Exec(ctx, `
		INSERT INTO sign_in_counters AS counter (subject_hash, action, count, expires_at) VALUES ($1, $2, 1, $4)
		ON CONFLICT (subject_hash, action) DO UPDATE SET
			count = CASE WHEN counter.expires_at <= $3 THEN 1 ELSE counter.count + 1 END,
			expires_at = CASE WHEN counter.expires_at <= $3 THEN $4 ELSE counter.expires_at END
		WHERE counter.expires_at <= $3 OR counter.count < $5`, s.computeHash(subject), action, now, now.Add(limitWindow), maxCount)
	if err != nil {
		return fmt.Errorf("count sign-in %s: %w", action, err)
	}
	if result.RowsAffected() == 0 {
		return errLimitExceeded
	}
	return nil
}

// refundLimit takes back one counted action from each of subjects.
func (s *Service) refundLimit(ctx context.Context, limit limit, subjects ...string) error {
	for _, subject := range subjects {
		_, err := s.pool.Exec(ctx, "UPDATE sign_in_counters SET count = count - 1 WHERE subject_hash = $1 AND action = $2", s.computeHash(subject), limit.action)
		if err != nil {
			return fmt.Errorf("refund sign-in %s: %w", limit.action, err)
		}
	}
	return nil
}
