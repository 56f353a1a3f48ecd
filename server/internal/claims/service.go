// Package claims numbers invoices, delivers them to the gateway and follows them to payment.
package claims

import (
	"fmt"
	"log/slog"
	"net/url"
	"time"

	"gorm.io/gorm"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/gateway"
	"chevet.fr/server/internal/jobs"
	"chevet.fr/server/internal/records"
)

// Settings are the environment variables of claim delivery.
type Settings struct {
	GatewayURL     url.URL       `env:"GATEWAY_URL,notEmpty"`
	GatewayToken   string        `env:"GATEWAY_TOKEN,notEmpty"`
	GatewayTimeout time.Duration `env:"GATEWAY_TIMEOUT" envDefault:"10s"`
	PollInterval   time.Duration `env:"GATEWAY_POLL_INTERVAL" envDefault:"30s"`
	SweepInterval  time.Duration `env:"CLAIM_SWEEP_INTERVAL" envDefault:"1m"`
}

func (settings Settings) validate() error {
	if scheme := settings.GatewayURL.Scheme; scheme != "http" && scheme != "https" {
		return fmt.Errorf("GATEWAY_URL has scheme %q; expected http or https", scheme)
	}
	if settings.GatewayTimeout <= 0 {
		return fmt.Errorf("GATEWAY_TIMEOUT is %s; expected a positive duration", settings.GatewayTimeout)
	}
	return nil
}

// Service holds what the invoice rules, the delivery and the event ingestion share.
type Service struct {
	settings Settings
	database *gorm.DB
	store    *records.Store
	jobs     *jobs.Runner
	gateway  *gateway.Client
	logger   *slog.Logger
}

// NewService registers the rules of invoices and payments with store, and the delivery jobs with runner.
func NewService(settings Settings, database *gorm.DB, store *records.Store, runner *jobs.Runner, logger *slog.Logger) (*Service, error) {
	if err := settings.validate(); err != nil {
		return nil, err
	}
	service := &Service{
		settings: settings,
		database: database,
		store:    store,
		jobs:     runner,
		gateway:  gateway.NewClient(settings.GatewayURL.String(), settings.GatewayToken, settings.GatewayTimeout),
		logger:   logger,
	}
	store.AddRule(api.EntityNameInvoice, service.applyInvoiceRules)
	store.AddRule(api.EntityNamePayment, applyPaymentRules)
	store.AddRule(api.EntityNameRemittance, checkRemittanceChange)
	store.OnRestore(service.reserveReceivedNumbers)
	jobs.HandleTask(runner, deliveryTaskType, service.runDeliveryTask)
	runner.Schedule("claims:sweep", settings.SweepInterval, service.sweepSubmissions)
	runner.Schedule("claims:ingest", settings.PollInterval, service.ingestEvents)
	return service, nil
}
