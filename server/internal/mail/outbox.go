package mail

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
	"gorm.io/gorm"

	"stowbook.app/server/internal/worker"
)

const (
	deliveryJobName = "mail:deliver"
	// A claimed message is due again after this long, in case its instance dies while sending.
	claimDuration = 2 * time.Minute
	// The retry delay grows by one retry interval per attempt, up to this many intervals.
	maxRetryIntervals = 8
	// An SMTP reply code below this one is a temporary failure.
	minPermanentFailureCode = 500
)

// Outbox stores messages in the caller's transaction and delivers them from a job. Bodies are
// encrypted, because they contain sign-in codes.
type Outbox struct {
	db            *gorm.DB
	sender        *Sender
	worker        *worker.Worker
	cipher        cipher.AEAD
	retryInterval time.Duration
	logger        *slog.Logger
}

type outboxRow struct {
	ID            int64
	Recipient     string
	Subject       string
	EncryptedBody []byte
	AttemptCount  int
}

// NewOutbox returns an Outbox that encrypts with key, an AES key.
func NewOutbox(db *gorm.DB, sender *Sender, jobs *worker.Worker, key []byte, retryInterval time.Duration, logger *slog.Logger) (*Outbox, error) {
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, err
	}
	return &Outbox{db: db, sender: sender, worker: jobs, cipher: aead, retryInterval: retryInterval, logger: logger}, nil
}

// Add stores message in tx. It is discarded if it cannot be delivered within lifetime.
func (o *Outbox) Add(tx *gorm.DB, message Message, lifetime time.Duration) error {
	encryptedBody := o.cipher.Seal(nil, nil, []byte(message.Body), nil) //nolint:gosec // This AEAD generates a random nonce itself.
	return tx.Exec(`
		INSERT INTO mail_outbox (recipient, subject, encrypted_body, expires_at)
		VALUES (?, ?, ?, now() + make_interval(secs => ?))`,
		message.Recipient, message.Subject, encryptedBody, lifetime.Seconds()).Error
}

// TriggerDelivery starts the delivery job. Call it after the transaction of Add commits.
func (o *Outbox) TriggerDelivery(ctx context.Context) {
	o.worker.Trigger(ctx, deliveryJobName)
}

// DeliveryJob returns the job that sends the messages that are due.
func (o *Outbox) DeliveryJob() worker.Job {
	return worker.Job{Name: deliveryJobName, Interval: o.retryInterval, Run: o.deliverDueMessages}
}

func (o *Outbox) deliverDueMessages(ctx context.Context) error {
	db := o.db.WithContext(ctx)
	if err := db.Exec("DELETE FROM mail_outbox WHERE expires_at <= now()").Error; err != nil {
		return err
	}
	for {
		var row outboxRow
		claim := db.Raw(`
			UPDATE mail_outbox
			SET attempt_count = attempt_count + 1, next_attempt_at = now() + make_interval(secs => ?)
			WHERE id = (
				SELECT id FROM mail_outbox WHERE next_attempt_at <= now() AND expires_at > now()
				ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED)
			RETURNING id, recipient, subject, encrypted_body, attempt_count`, claimDuration.Seconds()).Scan(&row)
		if claim.Error != nil || claim.RowsAffected == 0 {
			return claim.Error
		}
		if err := o.deliverMessage(ctx, row); err != nil {
			return err
		}
	}
}

// deliverMessage deletes row once it is sent or can never be sent, and otherwise reschedules it.
func (o *Outbox) deliverMessage(ctx context.Context, row outboxRow) error {
	// The result is recorded even during shutdown, so that a sent message is not sent again.
	db := o.db.WithContext(context.WithoutCancel(ctx))
	deleteRow := func() error { return db.Exec("DELETE FROM mail_outbox WHERE id = ?", row.ID).Error }

	body, err := o.cipher.Open(nil, nil, row.EncryptedBody, nil)
	if err != nil {
		o.logger.WarnContext(ctx, "discarded a message that another JWT_SECRET encrypted", "message_id", row.ID)
		return deleteRow()
	}

	err = o.sender.Send(ctx, Message{Recipient: row.Recipient, Subject: row.Subject, Body: string(body)})
	if err == nil {
		return deleteRow()
	}
	failure := fmt.Errorf("send message %d: %s", row.ID, strings.ReplaceAll(err.Error(), row.Recipient, "<recipient>"))
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	isRecipientRefused := isSendError && sendError.Reason == gomail.ErrSMTPRcptTo
	if !isRecipientRefused {
		// The failure affects every message, so it ends this run.
		return errors.Join(failure, o.reschedule(db, row))
	}
	o.logger.WarnContext(ctx, "the recipient was refused", "error", failure)
	if sendError.ErrorCode() >= minPermanentFailureCode {
		return deleteRow()
	}
	return o.reschedule(db, row)
}

func (o *Outbox) reschedule(db *gorm.DB, row outboxRow) error {
	delay := o.retryInterval * time.Duration(min(row.AttemptCount, maxRetryIntervals))
	return db.Exec("UPDATE mail_outbox SET next_attempt_at = now() + make_interval(secs => ?) WHERE id = ?", delay.Seconds(), row.ID).Error
}
