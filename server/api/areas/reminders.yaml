components:
  schemas:
    Reminder:
      type: object
      additionalProperties: false
      required: [id, patientId, kind, subjectId, text, dueAt, auto, done]
      properties:
        id: { type: string, format: uuid }
        patientId: { type: string, format: uuid, nullable: true }
        kind: { $ref: '#/components/schemas/ReminderKind' }
        subjectId: { type: string, format: uuid, nullable: true, description: 'The visit, prescription, invoice or content that the reminder is about.' }
        text: { type: string, maxLength: 140 }
        dueAt: { type: string, format: local-date-time }
        auto: { type: boolean }
        done: { type: boolean }
    ReminderKind: { type: string, enum: [manual, late_visit, prescription_ending, invoice_rejected, webinar, teleconsultation] }
