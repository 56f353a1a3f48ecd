paths:
  /tariffs:
    get:
      operationId: listTariffs
      summary: List every tariff version.
      parameters:
        - { name: If-None-Match, in: header, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: Success.
          headers:
            ETag: { required: true, schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TariffList' }
        '304': { description: No version was published since the ETag in If-None-Match. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    InvoiceLine:
      type: object
      additionalProperties: false
      required:
        [visitId, performedAt, prescriptionId, kind, actCode, letterKey, coefficient, unitRateCents, percent, rank, amountCents, reason, fundRatePercent]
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
        amountCents: { type: integer, minimum: 0, maximum: 100000000, description: 'Zero for care that was given and is not paid.' }
        reason: { $ref: '#/components/schemas/LineReason' }
        fundRatePercent: { $ref: '#/components/schemas/Percent' }
    LineReason:
      description: The rule that set a line's amount.
      type: string
      enum:
        - only_act
        - first_act
        - second_act
        - later_act
        - first_group
        - second_group
        - exempt_act
        - after_exempt_act
        - unranked_act
        - daily_fee
        - daily_fee_already_billed
        - beside_daily_fee
        - included_in_daily_fee
        - single_small_act
        - complex_dressing
        - palliative_care
        - young_child
        - prescribed_night_care
        - prescribed_daily_care
        - urgent_call
        - home_visit
        - dependent_patient_visit
        - shared_dependent_trip
        - allowance_limit_reached
        - site_trip_limit_reached
        - shared_trip
        - travel_not_billable
        - kilometres
        - abated_kilometres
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
    Percent: { type: integer, minimum: 0, maximum: 100 }
    TariffList:
      type: object
      required: [tables]
      properties:
        tables:
          type: array
          description: In order of publication. Of two tables with the same territory and validFrom, the later one applies.
          items: { $ref: '#/components/schemas/TariffTable' }
    TariffTable:
      description: One version of the nomenclature, complete in itself.
      type: object
      additionalProperties: false
      required: [version, validFrom, territory, source, ratesCents, fundRatePercents, secondActPercent, surcharges, holidays, travel, checks, families, acts]
      properties:
        version: { type: string, pattern: '^[0-9A-Za-z][0-9A-Za-z._-]{0,59}$' }
        validFrom: { type: string, format: date }
        territory: { type: string, pattern: '^(metropolitan|9[78][0-9])$', description: 'metropolitan, or the first three digits of an overseas postcode.' }
        source: { $ref: '#/components/schemas/TariffText' }
        ratesCents:
          description: The unit rate of each letter key.
          type: object
          required: [AMI, AMX, MAU, MCI, MIE, NIGHT, DEEP_NIGHT, SUNDAY, IFD, IFI, IK, IKM]
          maxProperties: 100
          additionalProperties: { type: integer, minimum: 1, maximum: 100000 }
        fundRatePercents: { $ref: '#/components/schemas/FundRatePercents' }
        secondActPercent: { $ref: '#/components/schemas/Percent' }
        surcharges: { $ref: '#/components/schemas/SurchargeRules' }
        holidays: { $ref: '#/components/schemas/HolidayRules' }
        travel: { $ref: '#/components/schemas/TravelRules' }
        checks: { $ref: '#/components/schemas/CheckThresholds' }
        families: { type: array, minItems: 1, maxItems: 50, items: { $ref: '#/components/schemas/ActFamily' } }
        acts: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/TariffAct' } }
    TariffText:
      type: object
      additionalProperties: false
      required: [fr, en]
      properties:
        fr: { type: string, minLength: 1, maxLength: 500 }
        en: { type: string, minLength: 1, maxLength: 500 }
    FundRatePercents:
      type: object
      additionalProperties: false
      required: [general, alsace_moselle, exempt]
      properties:
        general: { $ref: '#/components/schemas/Percent' }
        alsace_moselle: { $ref: '#/components/schemas/Percent' }
        exempt: { $ref: '#/components/schemas/Percent' }
    SurchargeRules:
      type: object
      additionalProperties: false
      required: [mauMaxCoefficient, mieUnderAgeYears, night, deepNight, urgentSaturdayFrom]
      properties:
        mauMaxCoefficient: { type: number, format: double, minimum: 0, maximum: 100 }
        mieUnderAgeYears: { type: integer, minimum: 0, maximum: 150 }
        night: { $ref: '#/components/schemas/NightHours' }
        deepNight: { $ref: '#/components/schemas/NightHours' }
        urgentSaturdayFrom: { $ref: '#/components/schemas/TimeOfDay' }
    NightHours:
      description: Hours that span midnight. start is included and end is not.
      type: object
      additionalProperties: false
      required: [start, end]
      properties:
        start: { $ref: '#/components/schemas/TimeOfDay' }
        end: { $ref: '#/components/schemas/TimeOfDay' }
    HolidayRules:
      type: object
      additionalProperties: false
      required: [fixedDates, daysAfterEaster]
      properties:
        fixedDates: { type: array, maxItems: 30, items: { type: string, pattern: '^(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$' }, description: 'MM-DD.' }
        daysAfterEaster: { type: array, maxItems: 30, items: { type: integer, minimum: -60, maximum: 100 } }
    TravelRules:
      type: object
      additionalProperties: false
      required: [plainDeductibleKm, mountainDeductibleKm, dailyBands, maxIfiPerDay, maxSiteTripsPerDay, sharedIfiCoefficient, sharedTripGapMinutes]
      properties:
        plainDeductibleKm: { type: integer, minimum: 0, maximum: 100 }
        mountainDeductibleKm: { type: integer, minimum: 0, maximum: 100 }
        dailyBands:
          description: Consecutive bands of one nurse's billable kilometres in a day, by falling percent. Kilometres past the last band are not paid.
          type: array
          minItems: 1
          maxItems: 5
          items: { $ref: '#/components/schemas/KilometreBand' }
        maxIfiPerDay: { type: integer, minimum: 1, maximum: 24 }
        maxSiteTripsPerDay: { type: integer, minimum: 1, maximum: 24, description: 'The trips of one nurse to teleconsultation sites.' }
        sharedIfiCoefficient: { type: number, format: double, minimum: 0, maximum: 1 }
        sharedTripGapMinutes: { type: integer, minimum: 0, maximum: 1440, description: 'The longest gap between two visits of one trip.' }
    KilometreBand:
      type: object
      additionalProperties: false
      required: [lengthKm, percent]
      properties:
        lengthKm: { type: integer, minimum: 1, maximum: 100000 }
        percent: { type: integer, minimum: 1, maximum: 100 }
    CheckThresholds:
      type: object
      additionalProperties: false
      required: [maxRoundTripKm, sendWithinWorkingDays, bsiValidityMonths, woundEpisodeGapMonths]
      properties:
        maxRoundTripKm: { type: integer, minimum: 1, maximum: 1000 }
        sendWithinWorkingDays: { type: integer, minimum: 1, maximum: 365 }
        bsiValidityMonths: { type: integer, minimum: 1, maximum: 60 }
        woundEpisodeGapMonths: { type: integer, minimum: 1, maximum: 12 }
    ActFamily:
      type: object
      additionalProperties: false
      required: [code, label]
      properties:
        code: { type: string, minLength: 1, maxLength: 60 }
        label: { $ref: '#/components/schemas/TariffText' }
    ActCodes: { type: array, maxItems: 100, items: { type: string, minLength: 1, maxLength: 60 } }
    TariffAct:
      type: object
      additionalProperties: false
      required: [code, family, label, synonyms, article, page, letterKey, coefficient, cumulation, dailyFeePercent, mci, requiresPrescription, limits]
      properties:
        code: { type: string, pattern: '^[a-z][a-z0-9_]{0,59}$' }
        family: { type: string, minLength: 1, maxLength: 60 }
        label: { $ref: '#/components/schemas/TariffText' }
        conditions: { allOf: [{ $ref: '#/components/schemas/TariffText' }], description: 'Conditions that only the nurse can verify.' }
        synonyms: { type: array, maxItems: 30, items: { type: string, minLength: 1, maxLength: 60 } }
        isCommon: { type: boolean, description: 'Offered first until the nurse has a history of her own.' }
        category: { type: string, enum: [daily_fee, bsi, wound_care], description: 'Set on the acts that a rule refers to as a class.' }
        article: { type: string, minLength: 1, maxLength: 20 }
        page: { type: integer, minimum: 1, maximum: 10000 }
        letterKey: { type: string, minLength: 1, maxLength: 20 }
        coefficient: { type: number, format: double, minimum: 0.01, maximum: 100, description: 'Two decimals at most.' }
        cumulation: { type: string, enum: [ranked, exempt, unranked, unranked_at_home, group, with_dressing] }
        group: { type: string, minLength: 1, maxLength: 60, description: 'Set when cumulation is group.' }
        dailyFeePercent: { $ref: '#/components/schemas/Percent' }
        mci: { type: string, enum: [earned, if_palliative, not_earned, excluded], description: 'excluded removes MCI from the whole visit.' }
        requiresPrescription: { type: boolean }
        prescribedWith: { allOf: [{ $ref: '#/components/schemas/ActCodes' }], description: 'A prescription of one of these acts also covers this one.' }
        limits: { $ref: '#/components/schemas/ActLimits' }
    ActLimits:
      type: object
      additionalProperties: false
      properties:
        minAgeYears: { type: integer, minimum: 0, maximum: 150 }
        underAgeYears: { type: integer, minimum: 1, maximum: 150 }
        maxCounts: { type: array, maxItems: 7, items: { $ref: '#/components/schemas/ActCountLimit' } }
        maxSeriesDays: { type: integer, minimum: 1, maximum: 365, description: 'Counted from the first such act of the prescription, which is day 1.' }
        priorAgreementAfterMonths: { type: integer, minimum: 0, maximum: 12, description: 'Zero when the agreement is needed from the first act.' }
        isLoneAct: { type: boolean }
        notInVisitWith: { $ref: '#/components/schemas/ActCodes' }
        notOnDayWith: { $ref: '#/components/schemas/ActCodes' }
        hasNoTimeSurcharge: { type: boolean }
        travel: { type: string, enum: [never, anywhere], description: 'By default, travel is billed for care at home only.' }
    ActCountLimit:
      type: object
      additionalProperties: false
      required: [count, period]
      properties:
        count: { type: integer, minimum: 1, maximum: 1000 }
        period: { type: string, enum: [visit, day, week, month, year, prescription, wound_episode] }
