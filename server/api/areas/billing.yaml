components:
  schemas:
    InvoiceLine:
      type: object
      additionalProperties: false
      required: [visitId, performedAt, prescriptionId, kind, actCode, letterKey, coefficient, unitRateCents, percent, rank, amountCents]
      properties:
        visitId: { type: string, format: uuid }
        performedAt: { type: string, format: local-date-time }
        prescriptionId: { type: string, format: uuid, nullable: true }
        kind: { type: string, enum: [act, surcharge, travel] }
        actCode: { type: string, minLength: 1, maxLength: 60, nullable: true }
        letterKey: { type: string, minLength: 1, maxLength: 20 }
        coefficient: { type: number, format: double, minimum: 0, maximum: 10000 }
        unitRateCents: { type: integer, minimum: 0, maximum: 100000000 }
        percent: { type: integer, minimum: 0, maximum: 100 }
        rank: { type: integer, minimum: 1, maximum: 100, nullable: true }
        amountCents: { type: integer, minimum: 0, maximum: 100000000 }
    InvoicePatient:
      description: A copy of the patient's identifying data as billed.
      type: object
      additionalProperties: false
      required: [lastName, firstName, birthDate, birthRank, ssn, insuredName, fundCode, fundScheme, complementaryId, memberNo, fullExemption]
      properties:
        lastName: { type: string, minLength: 1, maxLength: 100 }
        firstName: { type: string, minLength: 1, maxLength: 100 }
        birthDate: { type: string, format: date }
        birthRank: { type: integer, minimum: 1, maximum: 9 }
        ssn: { type: string, pattern: '^[0-9AB]{15}$' }
        insuredName: { type: string, maxLength: 200, nullable: true }
        fundCode: { type: string, pattern: '^[0-9]{9}$', nullable: true }
        fundScheme: { $ref: '#/components/schemas/FundScheme' }
        complementaryId: { type: string, maxLength: 40, nullable: true }
        memberNo: { type: string, maxLength: 40, nullable: true }
        fullExemption: { type: boolean }
    InvoicePrescription:
      description: A copy of a prescription's identifying data as billed.
      type: object
      additionalProperties: false
      required: [id, prescriberId, prescriberName, issuedOn, exemption]
      properties:
        id: { type: string, format: uuid }
        prescriberId: { type: string, minLength: 9, maxLength: 11 }
        prescriberName: { type: string, maxLength: 200, nullable: true }
        issuedOn: { type: string, format: date }
        exemption: { allOf: [{ $ref: '#/components/schemas/Exemption' }], nullable: true }
