components:
  schemas:
    ServiceActivation:
      type: object
      additionalProperties: false
      required: [id, service, active, since, careTimings]
      properties:
        id: { type: string, format: uuid }
        service: { $ref: '#/components/schemas/OptionalService' }
        active: { type: boolean }
        since: { type: string, format: date }
        careTimings:
          description: The tour optimizer's timings that the nurse changed. Empty for the other services.
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/CareTiming' }
    CareTiming:
      description: How far a kind of care may move from its planned time, and how long it takes.
      type: object
      additionalProperties: false
      required: [kind, earlyMinutes, lateMinutes, durationMinutes]
      properties:
        kind: { $ref: '#/components/schemas/CareKind' }
        earlyMinutes: { type: integer, minimum: 0, maximum: 360 }
        lateMinutes: { type: integer, minimum: 0, maximum: 360 }
        durationMinutes: { type: integer, minimum: 1, maximum: 240 }
    CareKind: { type: string, enum: [insulin, blood_draw, infusion, medication, dependency, dressing, complex_dressing, other] }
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
        videoUrl: { type: string, minLength: 1, maxLength: 500, nullable: true }
        consentedAt: { type: string, format: date-time, nullable: true }
        outcome: { type: string, maxLength: 2000, nullable: true }
    OptionalService: { type: string, enum: [teleconsultation, accounting, tour_optimizer] }
    ExpenseCategory: { type: string, enum: [vehicle, supplies, rent, insurance, contributions, software, training, other] }
