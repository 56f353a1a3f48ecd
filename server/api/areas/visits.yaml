components:
  schemas:
    Visit:
      type: object
      additionalProperties: false
      required:
        [
          id,
          patientId,
          slotAt,
          plannedAt,
          status,
          plannedActs,
          performedActs,
          givenTreatments,
          performedAt,
          careLocation,
          travel,
          isUrgent,
          isPinned,
          tourMove,
          note,
          skipReason,
          validatedAt,
          invoiceId,
        ]
      properties:
        id: { type: string, format: uuid }
        patientId: { type: string, format: uuid }
        slotAt:
          {
            type: string,
            format: local-date-time,
            nullable: true,
            description: 'The prescribed time that generated the visit; null for a visit that the nurse added.',
          }
        plannedAt: { type: string, format: local-date-time, description: 'Equals slotAt until the visit is moved.' }
        status: { allOf: [{ $ref: '#/components/schemas/VisitStatus' }], description: 'done means care is entered and not validated yet.' }
        plannedActs: { type: array, maxItems: 60, items: { $ref: '#/components/schemas/VisitAct' } }
        performedActs: { type: array, maxItems: 60, items: { $ref: '#/components/schemas/VisitAct' } }
        givenTreatments: { type: array, maxItems: 60, items: { $ref: '#/components/schemas/GivenTreatment' } }
        performedAt: { type: string, format: local-date-time, nullable: true }
        careLocation: { $ref: '#/components/schemas/CareLocation' }
        travel: { allOf: [{ $ref: '#/components/schemas/Travel' }], nullable: true }
        isUrgent: { type: boolean }
        isPinned: { type: boolean, description: 'The tour optimizer keeps a pinned visit at its time.' }
        tourMove: { allOf: [{ $ref: '#/components/schemas/TourMove' }], nullable: true }
        note: { type: string, maxLength: 2000, nullable: true }
        skipReason: { allOf: [{ $ref: '#/components/schemas/SkipReason' }], nullable: true }
        validatedAt: { type: string, format: date-time, nullable: true }
        invoiceId: { type: string, format: uuid, nullable: true }
    TourMove:
      description: A move by the tour optimizer. It can be undone for as long as plannedAt equals toAt.
      type: object
      additionalProperties: false
      required: [fromAt, toAt]
      properties:
        fromAt: { type: string, format: local-date-time }
        toAt: { type: string, format: local-date-time }
    VisitStatus: { type: string, enum: [planned, done, validated, skipped] }
    SkipReason: { type: string, enum: [patient_absent, hospitalized, refused, day_off, other] }
    VisitAct:
      description: One occurrence of an act. Its rank and amount are on the invoice line.
      type: object
      additionalProperties: false
      required: [actCode, prescriptionId]
      properties:
        actCode: { type: string, minLength: 1, maxLength: 60 }
        prescriptionId: { type: string, format: uuid, nullable: true }
    GivenTreatment:
      type: object
      additionalProperties: false
      required: [treatmentId, drug, dose]
      properties:
        treatmentId: { type: string, format: uuid }
        drug: { type: string, minLength: 1, maxLength: 200 }
        dose: { type: string, minLength: 1, maxLength: 100 }
