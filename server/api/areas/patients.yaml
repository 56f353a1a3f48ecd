components:
  schemas:
    Patient:
      type: object
      additionalProperties: false
      required:
        [
          id,
          lastName,
          firstName,
          birthDate,
          ssn,
          insuredName,
          birthRank,
          fundCode,
          fundScheme,
          complementaryId,
          memberNo,
          coverStartOn,
          coverEndOn,
          fullExemption,
          isPalliative,
          lastBsiOn,
          address,
          phone,
          accessNotes,
          allergies,
          contactName,
          contactPhone,
          nextVisitNote,
          usualTravel,
          householdId,
          coordinates,
          createdAt,
          deletedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        lastName: { type: string, minLength: 1, maxLength: 100 }
        firstName: { type: string, minLength: 1, maxLength: 100 }
        birthDate: { type: string, format: date }
        ssn: { type: string, pattern: '^[0-9AB]{15}$' }
        insuredName: { type: string, maxLength: 200, nullable: true, description: "The insured person, when the patient is billed under someone else's SSN." }
        birthRank: { type: integer, minimum: 1, maximum: 9 }
        fundCode: { type: string, pattern: '^[0-9]{9}$', nullable: true }
        fundScheme: { allOf: [{ $ref: '#/components/schemas/FundScheme' }], description: 'Selects the fund rate in the tariff table.' }
        complementaryId: { type: string, maxLength: 40, nullable: true }
        memberNo: { type: string, maxLength: 40, nullable: true }
        coverStartOn: { type: string, format: date, nullable: true }
        coverEndOn: { type: string, format: date, nullable: true }
        fullExemption: { type: boolean }
        isPalliative: { type: boolean }
        lastBsiOn: { type: string, format: date, nullable: true, description: 'Date of the last BSI that was not billed through Chevet.' }
        address: { type: string, maxLength: 300 }
        phone: { type: string, maxLength: 30, nullable: true }
        accessNotes: { type: string, maxLength: 1000, nullable: true }
        allergies: { type: string, maxLength: 1000, nullable: true }
        contactName: { type: string, maxLength: 200, nullable: true }
        contactPhone: { type: string, maxLength: 30, nullable: true }
        nextVisitNote: { type: string, maxLength: 1000, nullable: true }
        usualTravel: { allOf: [{ $ref: '#/components/schemas/Travel' }], nullable: true }
        householdId: { type: string, format: uuid, nullable: true, description: 'Patients with the same value share one trip.' }
        coordinates: { allOf: [{ $ref: '#/components/schemas/Coordinates' }], nullable: true }
        createdAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
    FundScheme: { type: string, enum: [general, alsace_moselle] }
