components:
  schemas:
    Prescription:
      type: object
      additionalProperties: false
      required:
        [
          id,
          patientId,
          prescriberId,
          prescriberName,
          issuedOn,
          startOn,
          durationDays,
          status,
          endedOn,
          exemption,
          requiresNightCare,
          requiresDailyCare,
          hasPriorAgreement,
          careLocation,
          acts,
          treatments,
          suspensions,
          photoIds,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        patientId: { type: string, format: uuid }
        prescriberId: { type: string, minLength: 9, maxLength: 11 }
        prescriberName: { type: string, maxLength: 200, nullable: true }
        issuedOn: { type: string, format: date }
        startOn: { type: string, format: date }
        durationDays: { type: integer, minimum: 1, maximum: 365 }
        status: { type: string, enum: [active, ended] }
        endedOn: { type: string, format: date, nullable: true, description: 'First day without care, when the nurse ended the prescription early.' }
        exemption: { allOf: [{ $ref: '#/components/schemas/Exemption' }], nullable: true }
        requiresNightCare: { type: boolean }
        requiresDailyCare: { type: boolean }
        hasPriorAgreement: { type: boolean }
        careLocation: { $ref: '#/components/schemas/CareLocation' }
        acts: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/PrescribedAct' } }
        treatments: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/Treatment' } }
        suspensions: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/Suspension' } }
        photoIds:
          {
            type: array,
            maxItems: 50,
            items: { type: string, format: uuid },
            description: 'A phone adds pages up to 10. Merging the pages of several phones can give more.',
          }
        createdAt: { type: string, format: date-time }
    Exemption: { type: string, enum: [long_term_illness, maternity, work_accident] }
    PrescribedAct:
      type: object
      additionalProperties: false
      required: [id, actCode, perDay, times, weekdays, intervalDays]
      properties:
        id: { type: string, format: uuid }
        actCode: { type: string, minLength: 1, maxLength: 60 }
        perDay: { type: integer, minimum: 1, maximum: 6 }
        times:
          {
            type: array,
            maxItems: 6,
            items: { $ref: '#/components/schemas/TimeOfDay' },
            description: 'One entry per perDay. A time repeats when the act is done twice in one visit.',
          }
        weekdays: { type: array, maxItems: 7, items: { type: integer, minimum: 1, maximum: 7 }, description: 'ISO weekdays; Monday is 1.' }
        intervalDays: { type: integer, minimum: 2, maximum: 365, nullable: true, description: 'Care every N days from startOn. When set, weekdays is ignored.' }
    Treatment:
      type: object
      additionalProperties: false
      required: [id, drug, dose, schedule, times, endOn]
      properties:
        id: { type: string, format: uuid }
        drug: { type: string, minLength: 1, maxLength: 200 }
        dose: { type: string, minLength: 1, maxLength: 100 }
        schedule: { type: string, maxLength: 200 }
        times:
          {
            type: array,
            maxItems: 6,
            items: { $ref: '#/components/schemas/TimeOfDay' },
            description: 'Visits at which the treatment is due. Empty means every visit.',
          }
        endOn: { type: string, format: date, description: 'Last day of the treatment.' }
    Suspension:
      description: A period without care. Both dates are inclusive.
      type: object
      additionalProperties: false
      required: [startOn, endOn]
      properties:
        startOn: { type: string, format: date }
        endOn: { type: string, format: date }
