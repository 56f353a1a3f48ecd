components:
  schemas:
    ServiceActivation:
      type: object
      additionalProperties: false
      required: [id, service, active, since]
      properties:
        id: { type: string, format: uuid }
        service: { $ref: '#/components/schemas/OptionalService' }
        active: { type: boolean }
        since: { type: string, format: date }
    Expense:
      type: object
      additionalProperties: false
      required: [id, category, label, amountCents, spentOn]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        label: { type: string, minLength: 1, maxLength: 200 }
        amountCents: { type: integer, minimum: 0, maximum: 100000000 }
        spentOn: { type: string, format: date }
    Teleconsultation:
      type: object
      additionalProperties: false
      required: [id, patientId, visitId, doctorName, videoUrl, consentedAt, outcome]
      properties:
        id: { type: string, format: uuid }
        patientId: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        doctorName: { type: string, minLength: 1, maxLength: 200 }
        videoUrl: { type: string, minLength: 1, maxLength: 500 }
        consentedAt: { type: string, format: date-time, nullable: true }
        outcome: { type: string, maxLength: 2000, nullable: true }
    OptionalService: { type: string, enum: [teleconsultation, accounting, tour_optimizer] }
    ExpenseCategory: { type: string, enum: [vehicle, supplies, rent, insurance, contributions, software, training, other] }
