package records

import "chevet.fr/server/api"

type registration struct {
	name  api.EntityName
	table string
	// workingSet is the SQL condition on the rows that a new phone needs first. @today is the phone's date.
	workingSet string
}

// registrations lists every synchronized entity. Its fields come from the ChangedRecords schema.
var registrations = []registration{
	{api.EntityNameProfile, "profiles", "true"},
	{api.EntityNamePatient, "patients", "deleted_at IS NULL"},
	{api.EntityNamePrescription, "prescriptions", "coalesce(ended_on, start_on + duration_days) >= CAST(@today AS date) - 1"},
	{api.EntityNameVisit, "visits", "status = 'done' OR (planned_at >= CAST(@today AS date) - 1 AND planned_at < CAST(@today AS date) + 8)"},
	{api.EntityNameInvoice, "invoices", "status IN ('draft', 'queued', 'rejected') OR care_date >= CAST(@today AS date) - 1"},
	{api.EntityNameRemittance, "remittances", "false"},
	{api.EntityNamePayment, "payments", "false"},
	{api.EntityNameVitalSign, "vital_signs", "measured_at >= CAST(@today AS date) - 1"},
	{api.EntityNameReminder, "reminders", "NOT done OR due_at >= CAST(@today AS date) - 7"},
	{api.EntityNameCardReader, "card_readers", "true"},
	{api.EntityNameServiceActivation, "service_activations", "true"},
	{api.EntityNameExpense, "expenses", "false"},
	{api.EntityNameTeleconsultation, "teleconsultations", "outcome IS NULL"},
}
