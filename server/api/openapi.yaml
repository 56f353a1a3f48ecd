# Code generated from areas/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Chevet API
  version: 1.0.0
  description: Money is integer cents. The format local-date-time is a wall-clock time, YYYY-MM-DDTHH:mm; date-time is UTC with milliseconds.
security:
  - nurseToken: []
paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and open a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
      responses:
        "201":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionGrant'
        default:
          $ref: '#/components/responses/Failure'
  /auth/login:
    post:
      operationId: logIn
      summary: Open a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionGrant'
        default:
          $ref: '#/components/responses/Failure'
  /me:
    get:
      operationId: getAccount
      summary: Read the account and its practice profile.
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: saveProfile
      summary: Replace the practice profile.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Profile'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          $ref: '#/components/responses/Failure'
  /sync:
    post:
      operationId: syncRecords
      summary: Push a batch of mutations, then pull a page of changes.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
        default:
          $ref: '#/components/responses/Failure'
components:
  securitySchemes:
    nurseToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
  schemas:
    ErrorBody:
      description: The shape of every error.
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: Stable snake_case identifier that the app translates.
        message:
          type: string
          description: Technical English, not shown to nurses.
        field:
          type: string
          description: The request field at fault.
    TimeOfDay:
      type: string
      pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
    TravelZone:
      type: string
      enum:
        - plain
        - mountain
        - urban
    CareLocation:
      type: string
      enum:
        - home
        - practice
    Travel:
      type: object
      additionalProperties: false
      required:
        - zone
        - roundTripKm
      properties:
        zone:
          $ref: '#/components/schemas/TravelZone'
        roundTripKm:
          type: number
          format: double
          minimum: 0
          maximum: 1000
    Coordinates:
      type: object
      additionalProperties: false
      required:
        - latitude
        - longitude
      properties:
        latitude:
          type: number
          format: double
          minimum: -90
          maximum: 90
        longitude:
          type: number
          format: double
          minimum: -180
          maximum: 180
    Credentials:
      type: object
      required:
        - email
        - password
      properties:
        email:
          type: string
          maxLength: 254
        password:
          type: string
          maxLength: 72
          description: 'At sign-up: 10 characters or more, 72 bytes at most.'
        deviceName:
          type: string
          maxLength: 100
    SessionGrant:
      type: object
      required:
        - token
        - expiresAt
        - account
      properties:
        token:
          type: string
        expiresAt:
          type: string
          format: date-time
        account:
          $ref: '#/components/schemas/Account'
    Account:
      type: object
      additionalProperties: false
      required:
        - id
        - email
        - createdAt
        - profile
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          maxLength: 254
        createdAt:
          type: string
          format: date-time
        profile:
          allOf:
            - $ref: '#/components/schemas/Profile'
          nullable: true
    Profile:
      description: The nurse's practice profile. Its id is the nurse's id.
      type: object
      additionalProperties: false
      required:
        - id
        - firstName
        - lastName
        - professionalId
        - billingId
        - rpps
        - postcode
        - zone
        - coordinates
      properties:
        id:
          type: string
          format: uuid
        firstName:
          type: string
          minLength: 1
          maxLength: 100
        lastName:
          type: string
          minLength: 1
          maxLength: 100
        professionalId:
          type: string
          pattern: ^[0-9]{9}$
        billingId:
          type: string
          minLength: 1
          maxLength: 20
        rpps:
          type: string
          pattern: ^[0-9]{11}$
          nullable: true
        postcode:
          type: string
          pattern: ^[0-9]{5}$
        zone:
          $ref: '#/components/schemas/TravelZone'
        coordinates:
          allOf:
            - $ref: '#/components/schemas/Coordinates'
          nullable: true
          description: The home base.
    EntityName:
      type: string
      enum:
        - profile
        - patient
        - prescription
        - visit
        - invoice
        - remittance
        - payment
        - vitalSign
        - reminder
        - cardReader
        - serviceActivation
        - expense
        - teleconsultation
    SyncRequest:
      type: object
      required:
        - cursor
        - mutations
      properties:
        cursor:
          type: string
          maxLength: 200
          nullable: true
          description: Opaque. Null starts a first sync.
        mutations:
          type: array
          maxItems: 1000
          items:
            $ref: '#/components/schemas/Mutation'
    Mutation:
      type: object
      required:
        - id
        - entity
        - recordId
        - operation
        - fields
      properties:
        id:
          type: string
          format: uuid
          description: A repeated id is applied once and gets the same outcome.
        entity:
          type: string
          maxLength: 40
          description: An EntityName. An unknown name refuses this mutation only.
        recordId:
          type: string
          format: uuid
        operation:
          type: string
          enum:
            - create
            - update
            - delete
          description: create carries every phone-owned field, update the changed ones, delete none.
        fields:
          type: object
          additionalProperties: true
    Refusal:
      type: object
      required:
        - mutationId
        - error
      properties:
        mutationId:
          type: string
          format: uuid
        error:
          $ref: '#/components/schemas/ErrorBody'
    Tombstone:
      type: object
      required:
        - entity
        - recordId
      properties:
        entity:
          $ref: '#/components/schemas/EntityName'
        recordId:
          type: string
          format: uuid
    ChangedRecords:
      type: object
      properties:
        profile:
          type: array
          items:
            $ref: '#/components/schemas/Profile'
        patient:
          type: array
          items:
            $ref: '#/components/schemas/Patient'
        prescription:
          type: array
          items:
            $ref: '#/components/schemas/Prescription'
        visit:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
        invoice:
          type: array
          items:
            $ref: '#/components/schemas/Invoice'
        remittance:
          type: array
          items:
            $ref: '#/components/schemas/Remittance'
        payment:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        vitalSign:
          type: array
          items:
            $ref: '#/components/schemas/VitalSign'
        reminder:
          type: array
          items:
            $ref: '#/components/schemas/Reminder'
        cardReader:
          type: array
          items:
            $ref: '#/components/schemas/CardReader'
        serviceActivation:
          type: array
          items:
            $ref: '#/components/schemas/ServiceActivation'
        expense:
          type: array
          items:
            $ref: '#/components/schemas/Expense'
        teleconsultation:
          type: array
          items:
            $ref: '#/components/schemas/Teleconsultation'
    SyncResponse:
      type: object
      required:
        - refusals
        - records
        - tombstones
        - cursor
        - epoch
        - hasMore
        - remainingCount
        - isWorkingSetComplete
        - serverTime
      properties:
        refusals:
          type: array
          description: Every pushed mutation that is not listed here was applied.
          items:
            $ref: '#/components/schemas/Refusal'
        records:
          $ref: '#/components/schemas/ChangedRecords'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
        cursor:
          type: string
        epoch:
          type: string
          description: Changes when the server is restored from a backup.
        hasMore:
          type: boolean
        remainingCount:
          type: integer
          description: Estimated number of records left in a first sync.
        isWorkingSetComplete:
          type: boolean
          description: False while a first sync still owes records that Today needs.
        serverTime:
          type: string
          format: date-time
    Patient:
      type: object
      additionalProperties: false
      required:
        - id
        - lastName
        - firstName
        - birthDate
        - ssn
        - insuredName
        - birthRank
        - fundCode
        - fundScheme
        - complementaryId
        - memberNo
        - coverStartOn
        - coverEndOn
        - fullExemption
        - isPalliative
        - lastBsiOn
        - address
        - phone
        - accessNotes
        - allergies
        - contactName
        - contactPhone
        - nextVisitNote
        - usualTravel
        - householdId
        - coordinates
        - createdAt
        - deletedAt
      properties:
        id:
          type: string
          format: uuid
        lastName:
          type: string
          minLength: 1
          maxLength: 100
        firstName:
          type: string
          minLength: 1
          maxLength: 100
        birthDate:
          type: string
          format: date
        ssn:
          type: string
          pattern: ^[0-9AB]{15}$
        insuredName:
          type: string
          maxLength: 200
          nullable: true
          description: The insured person, when the patient is billed under someone else's SSN.
        birthRank:
          type: integer
          minimum: 1
          maximum: 9
        fundCode:
          type: string
          pattern: ^[0-9]{9}$
          nullable: true
        fundScheme:
          allOf:
            - $ref: '#/components/schemas/FundScheme'
          description: Selects the fund rate in the tariff table.
        complementaryId:
          type: string
          maxLength: 40
          nullable: true
        memberNo:
          type: string
          maxLength: 40
          nullable: true
        coverStartOn:
          type: string
          format: date
          nullable: true
        coverEndOn:
          type: string
          format: date
          nullable: true
        fullExemption:
          type: boolean
        isPalliative:
          type: boolean
        lastBsiOn:
          type: string
          format: date
          nullable: true
          description: Date of the last BSI that was not billed through Chevet.
        address:
          type: string
          maxLength: 300
        phone:
          type: string
          maxLength: 30
          nullable: true
        accessNotes:
          type: string
          maxLength: 1000
          nullable: true
        allergies:
          type: string
          maxLength: 1000
          nullable: true
        contactName:
          type: string
          maxLength: 200
          nullable: true
        contactPhone:
          type: string
          maxLength: 30
          nullable: true
        nextVisitNote:
          type: string
          maxLength: 1000
          nullable: true
        usualTravel:
          allOf:
            - $ref: '#/components/schemas/Travel'
          nullable: true
        householdId:
          type: string
          format: uuid
          nullable: true
          description: Patients with the same value share one trip.
        coordinates:
          allOf:
            - $ref: '#/components/schemas/Coordinates'
          nullable: true
        createdAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          nullable: true
    FundScheme:
      type: string
      enum:
        - general
        - alsace_moselle
    Prescription:
      type: object
      additionalProperties: false
      required:
        - id
        - patientId
        - prescriberId
        - prescriberName
        - issuedOn
        - startOn
        - durationDays
        - status
        - endedOn
        - exemption
        - requiresNightCare
        - requiresDailyCare
        - hasPriorAgreement
        - careLocation
        - acts
        - treatments
        - suspensions
        - photoIds
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        prescriberId:
          type: string
          minLength: 9
          maxLength: 11
        prescriberName:
          type: string
          maxLength: 200
          nullable: true
        issuedOn:
          type: string
          format: date
        startOn:
          type: string
          format: date
        durationDays:
          type: integer
          minimum: 1
          maximum: 365
        status:
          type: string
          enum:
            - active
            - ended
        endedOn:
          type: string
          format: date
          nullable: true
          description: First day without care, when the nurse ended the prescription early.
        exemption:
          allOf:
            - $ref: '#/components/schemas/Exemption'
          nullable: true
        requiresNightCare:
          type: boolean
        requiresDailyCare:
          type: boolean
        hasPriorAgreement:
          type: boolean
        careLocation:
          $ref: '#/components/schemas/CareLocation'
        acts:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/PrescribedAct'
        treatments:
          type: array
          maxItems: 30
          items:
            $ref: '#/components/schemas/Treatment'
        suspensions:
          type: array
          maxItems: 30
          items:
            $ref: '#/components/schemas/Suspension'
        photoIds:
          type: array
          maxItems: 10
          items:
            type: string
            format: uuid
        createdAt:
          type: string
          format: date-time
    Exemption:
      type: string
      enum:
        - long_term_illness
        - maternity
        - work_accident
    PrescribedAct:
      type: object
      additionalProperties: false
      required:
        - id
        - actCode
        - perDay
        - times
        - weekdays
        - intervalDays
      properties:
        id:
          type: string
          format: uuid
        actCode:
          type: string
          minLength: 1
          maxLength: 60
        perDay:
          type: integer
          minimum: 1
          maximum: 6
        times:
          type: array
          maxItems: 6
          items:
            $ref: '#/components/schemas/TimeOfDay'
          description: One entry per perDay. A time repeats when the act is done twice in one visit.
        weekdays:
          type: array
          maxItems: 7
          items:
            type: integer
            minimum: 1
            maximum: 7
          description: ISO weekdays; Monday is 1.
        intervalDays:
          type: integer
          minimum: 2
          maximum: 365
          nullable: true
          description: Care every N days from startOn. When set, weekdays is ignored.
    Treatment:
      type: object
      additionalProperties: false
      required:
        - id
        - drug
        - dose
        - schedule
        - times
        - endOn
      properties:
        id:
          type: string
          format: uuid
        drug:
          type: string
          minLength: 1
          maxLength: 200
        dose:
          type: string
          minLength: 1
          maxLength: 100
        schedule:
          type: string
          maxLength: 200
        times:
          type: array
          maxItems: 6
          items:
            $ref: '#/components/schemas/TimeOfDay'
          description: Visits at which the treatment is due. Empty means every visit.
        endOn:
          type: string
          format: date
          description: Last day of the treatment.
    Suspension:
      description: A period without care. Both dates are inclusive.
      type: object
      additionalProperties: false
      required:
        - startOn
        - endOn
      properties:
        startOn:
          type: string
          format: date
        endOn:
          type: string
          format: date
    Visit:
      type: object
      additionalProperties: false
      required:
        - id
        - patientId
        - slotAt
        - plannedAt
        - status
        - plannedActs
        - performedActs
        - givenTreatments
        - performedAt
        - careLocation
        - travel
        - isUrgent
        - isPinned
        - note
        - skipReason
        - validatedAt
        - invoiceId
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        slotAt:
          type: string
          format: local-date-time
          nullable: true
          description: The prescribed time that generated the visit; null for a visit that the nurse added.
        plannedAt:
          type: string
          format: local-date-time
          description: Equals slotAt until the visit is moved.
        status:
          allOf:
            - $ref: '#/components/schemas/VisitStatus'
          description: done means care is entered and not validated yet.
        plannedActs:
          type: array
          maxItems: 60
          items:
            $ref: '#/components/schemas/VisitAct'
        performedActs:
          type: array
          maxItems: 60
          items:
            $ref: '#/components/schemas/VisitAct'
        givenTreatments:
          type: array
          maxItems: 60
          items:
            $ref: '#/components/schemas/GivenTreatment'
        performedAt:
          type: string
          format: local-date-time
          nullable: true
        careLocation:
          $ref: '#/components/schemas/CareLocation'
        travel:
          allOf:
            - $ref: '#/components/schemas/Travel'
          nullable: true
        isUrgent:
          type: boolean
        isPinned:
          type: boolean
          description: The tour optimizer keeps a pinned visit at its time.
        note:
          type: string
          maxLength: 2000
          nullable: true
        skipReason:
          allOf:
            - $ref: '#/components/schemas/SkipReason'
          nullable: true
        validatedAt:
          type: string
          format: date-time
          nullable: true
        invoiceId:
          type: string
          format: uuid
          nullable: true
    VisitStatus:
      type: string
      enum:
        - planned
        - done
        - validated
        - skipped
    SkipReason:
      type: string
      enum:
        - patient_absent
        - hospitalized
        - refused
        - day_off
        - other
    VisitAct:
      description: One occurrence of an act. Its rank and amount are on the invoice line.
      type: object
      additionalProperties: false
      required:
        - actCode
        - prescriptionId
      properties:
        actCode:
          type: string
          minLength: 1
          maxLength: 60
        prescriptionId:
          type: string
          format: uuid
          nullable: true
    GivenTreatment:
      type: object
      additionalProperties: false
      required:
        - treatmentId
        - drug
        - dose
      properties:
        treatmentId:
          type: string
          format: uuid
        drug:
          type: string
          minLength: 1
          maxLength: 200
        dose:
          type: string
          minLength: 1
          maxLength: 100
    InvoiceLine:
      type: object
      additionalProperties: false
      required:
        - visitId
        - performedAt
        - prescriptionId
        - kind
        - actCode
        - letterKey
        - coefficient
        - unitRateCents
        - percent
        - rank
        - amountCents
      properties:
        visitId:
          type: string
          format: uuid
        performedAt:
          type: string
          format: local-date-time
        prescriptionId:
          type: string
          format: uuid
          nullable: true
        kind:
          type: string
          enum:
            - act
            - surcharge
            - travel
        actCode:
          type: string
          minLength: 1
          maxLength: 60
          nullable: true
        letterKey:
          type: string
          minLength: 1
          maxLength: 20
        coefficient:
          type: number
          format: double
          minimum: 0
          maximum: 10000
        unitRateCents:
          type: integer
          minimum: 0
          maximum: 100000000
        percent:
          type: integer
          minimum: 0
          maximum: 100
        rank:
          type: integer
          minimum: 1
          maximum: 100
          nullable: true
        amountCents:
          type: integer
          minimum: 0
          maximum: 100000000
    InvoicePatient:
      description: A copy of the patient's identifying data as billed.
      type: object
      additionalProperties: false
      required:
        - lastName
        - firstName
        - birthDate
        - birthRank
        - ssn
        - insuredName
        - fundCode
        - fundScheme
        - complementaryId
        - memberNo
        - fullExemption
      properties:
        lastName:
          type: string
          minLength: 1
          maxLength: 100
        firstName:
          type: string
          minLength: 1
          maxLength: 100
        birthDate:
          type: string
          format: date
        birthRank:
          type: integer
          minimum: 1
          maximum: 9
        ssn:
          type: string
          pattern: ^[0-9AB]{15}$
        insuredName:
          type: string
          maxLength: 200
          nullable: true
        fundCode:
          type: string
          pattern: ^[0-9]{9}$
          nullable: true
        fundScheme:
          $ref: '#/components/schemas/FundScheme'
        complementaryId:
          type: string
          maxLength: 40
          nullable: true
        memberNo:
          type: string
          maxLength: 40
          nullable: true
        fullExemption:
          type: boolean
    InvoicePrescription:
      description: A copy of a prescription's identifying data as billed.
      type: object
      additionalProperties: false
      required:
        - id
        - prescriberId
        - prescriberName
        - issuedOn
        - exemption
      properties:
        id:
          type: string
          format: uuid
        prescriberId:
          type: string
          minLength: 9
          maxLength: 11
        prescriberName:
          type: string
          maxLength: 200
          nullable: true
        issuedOn:
          type: string
          format: date
        exemption:
          allOf:
            - $ref: '#/components/schemas/Exemption'
          nullable: true
    Invoice:
      type: object
      additionalProperties: false
      required:
        - id
        - patientId
        - visitIds
        - careDate
        - number
        - revision
        - status
        - mode
        - tariffVersion
        - lines
        - totalCents
        - fundShareCents
        - complementaryShareCents
        - patientShareCents
        - billsRemainderToPatient
        - patient
        - prescriptions
        - previousRevision
        - createdAt
        - queuedAt
        - paperSheetSentOn
        - rejections
        - events
        - paidCents
        - paidOn
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        visitIds:
          type: array
          maxItems: 200
          items:
            type: string
            format: uuid
        careDate:
          type: string
          format: date
          description: Date of the earliest visit.
        number:
          type: integer
          minimum: 1
          maximum: 100000000
          nullable: true
          readOnly: true
        revision:
          type: integer
          minimum: 1
          maximum: 1000
        status:
          $ref: '#/components/schemas/InvoiceStatus'
        mode:
          $ref: '#/components/schemas/InvoiceMode'
        tariffVersion:
          type: string
          maxLength: 60
          nullable: true
        lines:
          type: array
          maxItems: 2000
          items:
            $ref: '#/components/schemas/InvoiceLine'
        totalCents:
          type: integer
          minimum: 0
          maximum: 100000000
        fundShareCents:
          type: integer
          minimum: 0
          maximum: 100000000
        complementaryShareCents:
          type: integer
          minimum: 0
          maximum: 100000000
        patientShareCents:
          type: integer
          minimum: 0
          maximum: 100000000
        billsRemainderToPatient:
          type: boolean
          description: The nurse passed a rejected complementary share to the patient.
        patient:
          $ref: '#/components/schemas/InvoicePatient'
        prescriptions:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/InvoicePrescription'
        previousRevision:
          allOf:
            - $ref: '#/components/schemas/BilledIdentity'
          nullable: true
          description: Null in revision 1.
        createdAt:
          type: string
          format: date-time
        queuedAt:
          type: string
          format: date-time
          nullable: true
        paperSheetSentOn:
          type: string
          format: date
          nullable: true
        rejections:
          type: array
          maxItems: 2
          items:
            $ref: '#/components/schemas/InvoiceRejection'
          readOnly: true
        events:
          type: array
          maxItems: 1000
          items:
            $ref: '#/components/schemas/InvoiceEvent'
          readOnly: true
        paidCents:
          type: integer
          minimum: -100000000
          maximum: 100000000
          readOnly: true
          description: Received from the fund and the insurer.
        paidOn:
          type: string
          format: date
          nullable: true
          readOnly: true
          description: Date of their latest transfer.
    Remittance:
      description: One bank transfer from a payer. The phone writes only reconciledOn.
      type: object
      additionalProperties: false
      required:
        - id
        - payer
        - reference
        - amountCents
        - paidOn
        - reconciledOn
      properties:
        id:
          type: string
          format: uuid
        payer:
          allOf:
            - $ref: '#/components/schemas/Payer'
          readOnly: true
        reference:
          type: string
          maxLength: 100
          readOnly: true
        amountCents:
          type: integer
          minimum: -100000000
          maximum: 100000000
          readOnly: true
        paidOn:
          type: string
          format: date
          readOnly: true
        reconciledOn:
          type: string
          format: date
          nullable: true
    Payment:
      description: Money received for one invoice. The phone writes only a patient's payments.
      type: object
      additionalProperties: false
      required:
        - id
        - invoiceId
        - invoiceNumber
        - remittanceId
        - payer
        - method
        - amountCents
        - paidOn
      properties:
        id:
          type: string
          format: uuid
        invoiceId:
          type: string
          format: uuid
          nullable: true
          description: Null when the money matches no invoice.
        invoiceNumber:
          type: integer
          minimum: 1
          maximum: 100000000
          nullable: true
          description: The number that the remittance quotes.
        remittanceId:
          type: string
          format: uuid
          nullable: true
        payer:
          $ref: '#/components/schemas/Payer'
        method:
          $ref: '#/components/schemas/PaymentMethod'
        amountCents:
          type: integer
          minimum: -100000000
          maximum: 100000000
          description: Negative for a recovery.
        paidOn:
          type: string
          format: date
    InvoiceStatus:
      type: string
      enum:
        - draft
        - queued
        - sent
        - acknowledged
        - rejected
        - paid
    InvoiceMode:
      type: string
      enum:
        - card
        - degraded
    Payer:
      type: string
      enum:
        - fund
        - complementary
        - patient
    PaymentMethod:
      type: string
      enum:
        - transfer
        - cash
        - cheque
    BilledIdentity:
      description: The identifying data that a revision was sent with.
      type: object
      additionalProperties: false
      required:
        - patient
        - prescriptions
      properties:
        patient:
          $ref: '#/components/schemas/InvoicePatient'
        prescriptions:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/InvoicePrescription'
    InvoiceRejection:
      description: A payer's rejection that no later revision has answered.
      type: object
      additionalProperties: false
      required:
        - payer
        - revision
        - rejectCode
        - rejectText
      properties:
        payer:
          $ref: '#/components/schemas/Payer'
        revision:
          type: integer
          minimum: 1
          maximum: 1000
        rejectCode:
          type: string
          minLength: 1
          maxLength: 40
        rejectText:
          type: string
          maxLength: 500
          nullable: true
    InvoiceEvent:
      description: An entry of the log from which status, rejections, paidCents and paidOn are computed. A queued event holds what one revision bills one payer; 0 withdraws that payer's share.
      type: object
      additionalProperties: false
      required:
        - id
        - type
        - revision
        - occurredAt
        - payer
        - rejectCode
        - rejectText
        - amountCents
        - paidOn
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 120
          description: Unique within the invoice.
        type:
          type: string
          enum:
            - queued
            - sent
            - acknowledged
            - rejected
            - paid
        revision:
          type: integer
          minimum: 1
          maximum: 1000
        occurredAt:
          type: string
          format: date-time
        payer:
          allOf:
            - $ref: '#/components/schemas/Payer'
          nullable: true
        rejectCode:
          type: string
          maxLength: 40
          nullable: true
        rejectText:
          type: string
          maxLength: 500
          nullable: true
        amountCents:
          type: integer
          minimum: -100000000
          maximum: 100000000
          nullable: true
        paidOn:
          type: string
          format: date
          nullable: true
    SendRequest:
      description: Names the revision to send. invoiceId and totalCents must match what was queued under that number and revision.
      type: object
      additionalProperties: false
      required:
        - invoiceId
        - revision
        - totalCents
      properties:
        invoiceId:
          type: string
          format: uuid
        revision:
          type: integer
          minimum: 1
          maximum: 1000
        totalCents:
          type: integer
          minimum: 0
          maximum: 100000000
    SendReply:
      type: object
      required:
        - outcome
      properties:
        outcome:
          type: string
          enum:
            - accepted
            - rejected
        rejectCode:
          type: string
        rejectText:
          type: string
    EligibilityRequest:
      type: object
      additionalProperties: false
      required:
        - patient
        - careDate
      properties:
        patient:
          $ref: '#/components/schemas/InvoicePatient'
        careDate:
          type: string
          format: date
    Eligibility:
      description: A patient's rights on the care date. A part is null when its payer did not answer for this patient.
      type: object
      required:
        - fund
        - complementary
      properties:
        fund:
          allOf:
            - $ref: '#/components/schemas/FundRights'
          nullable: true
        complementary:
          allOf:
            - $ref: '#/components/schemas/ComplementaryRights'
          nullable: true
    FundRights:
      type: object
      required:
        - fundCode
        - fundScheme
        - fullExemption
      properties:
        fundCode:
          type: string
          pattern: ^[0-9]{9}$
        fundScheme:
          $ref: '#/components/schemas/FundScheme'
        fullExemption:
          type: boolean
    ComplementaryRights:
      description: Both fields are null when the patient has no complementary cover.
      type: object
      required:
        - complementaryId
        - memberNo
      properties:
        complementaryId:
          type: string
          maxLength: 40
          nullable: true
        memberNo:
          type: string
          maxLength: 40
          nullable: true
    VitalSign:
      type: object
      additionalProperties: false
      required:
        - id
        - visitId
        - patientId
        - measuredAt
        - type
        - value
        - source
      properties:
        id:
          type: string
          format: uuid
        visitId:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        measuredAt:
          type: string
          format: local-date-time
        type:
          $ref: '#/components/schemas/VitalSignType'
        value:
          type: number
          format: double
          minimum: 0
          maximum: 10000
        source:
          type: string
          enum:
            - typed
            - voice
    VitalSignType:
      type: string
      enum:
        - bp_sys
        - bp_dia
        - pulse
        - temp
        - glucose
        - spo2
    Reminder:
      type: object
      additionalProperties: false
      required:
        - id
        - patientId
        - kind
        - subjectId
        - text
        - dueAt
        - auto
        - done
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
          nullable: true
        kind:
          $ref: '#/components/schemas/ReminderKind'
        subjectId:
          type: string
          format: uuid
          nullable: true
          description: The visit, prescription, invoice or content that the reminder is about.
        text:
          type: string
          maxLength: 140
        dueAt:
          type: string
          format: local-date-time
        auto:
          type: boolean
        done:
          type: boolean
    ReminderKind:
      type: string
      enum:
        - manual
        - late_visit
        - prescription_ending
        - invoice_rejected
        - webinar
        - teleconsultation
    CardReader:
      type: object
      additionalProperties: false
      required:
        - id
        - serial
        - status
        - lastSeenAt
      properties:
        id:
          type: string
          format: uuid
        serial:
          type: string
          minLength: 1
          maxLength: 100
        status:
          $ref: '#/components/schemas/CardReaderStatus'
        lastSeenAt:
          type: string
          format: date-time
    CardReaderStatus:
      type: string
      enum:
        - paired
        - faulty
        - exchange_requested
        - replaced
    ServiceActivation:
      type: object
      additionalProperties: false
      required:
        - id
        - service
        - active
        - since
      properties:
        id:
          type: string
          format: uuid
        service:
          $ref: '#/components/schemas/OptionalService'
        active:
          type: boolean
        since:
          type: string
          format: date
    Expense:
      type: object
      additionalProperties: false
      required:
        - id
        - category
        - label
        - amountCents
        - spentOn
      properties:
        id:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/ExpenseCategory'
        label:
          type: string
          minLength: 1
          maxLength: 200
        amountCents:
          type: integer
          minimum: 0
          maximum: 100000000
        spentOn:
          type: string
          format: date
    Teleconsultation:
      type: object
      additionalProperties: false
      required:
        - id
        - patientId
        - visitId
        - doctorName
        - videoUrl
        - consentedAt
        - outcome
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        visitId:
          type: string
          format: uuid
        doctorName:
          type: string
          minLength: 1
          maxLength: 200
        videoUrl:
          type: string
          minLength: 1
          maxLength: 500
        consentedAt:
          type: string
          format: date-time
          nullable: true
        outcome:
          type: string
          maxLength: 2000
          nullable: true
    OptionalService:
      type: string
      enum:
        - teleconsultation
        - accounting
        - tour_optimizer
    ExpenseCategory:
      type: string
      enum:
        - vehicle
        - supplies
        - rent
        - insurance
        - contributions
        - software
        - training
        - other
