paths:
  /invoices:
    get:
      operationId: listInvoices
      summary: List the invoices that changed after a cursor.
      parameters:
        - {
            name: since,
            in: query,
            description: 'A cursor from this operation or from /sync. Absent for the first page.',
            allowEmptyValue: true,
            schema: { type: string, maxLength: 200 },
            x-go-type-skip-optional-pointer: true,
          }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvoicePage' }
        default: { $ref: '#/components/responses/Failure' }
  /invoices/{number}/send:
    post:
      operationId: sendInvoice
      summary: Deliver a queued revision to the gateway.
      description: >-
        The nurse, the number and the revision are the idempotency key. A repeat returns the stored
        reply, and the same key with other content gets 422. If the gateway does not answer, the
        status is 503 with the code gateway_unavailable, and the server retries by itself.
      parameters:
        - { name: number, in: path, required: true, schema: { type: integer, minimum: 1, maximum: 100000000 } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SendRequest' }
      responses:
        '200':
          description: The gateway's reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SendReply' }
        default: { $ref: '#/components/responses/Failure' }
  /eligibility:
    post:
      operationId: checkEligibility
      summary: Ask the gateway for a patient's rights.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EligibilityRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Eligibility' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Invoice:
      type: object
      additionalProperties: false
      required:
        [
          id,
          patientId,
          visitIds,
          careDate,
          number,
          revision,
          status,
          mode,
          tariffVersion,
          lines,
          totalCents,
          fundShareCents,
          complementaryShareCents,
          patientShareCents,
          billsRemainderToPatient,
          patient,
          prescriptions,
          previousRevision,
          createdAt,
          queuedAt,
          paperSheetSentOn,
          writeOffs,
          rejections,
          events,
          paidCents,
          paidOn,
        ]
      properties:
        id: { type: string, format: uuid }
        patientId: { type: string, format: uuid }
        visitIds: { type: array, maxItems: 200, items: { type: string, format: uuid } }
        careDate: { type: string, format: date, description: 'Date of the earliest visit.' }
        number: { type: integer, minimum: 1, maximum: 100000000, nullable: true, readOnly: true }
        revision: { type: integer, minimum: 1, maximum: 1000 }
        status: { $ref: '#/components/schemas/InvoiceStatus' }
        mode: { $ref: '#/components/schemas/InvoiceMode' }
        tariffVersion: { type: string, maxLength: 60, nullable: true }
        lines: { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/InvoiceLine' } }
        totalCents: { type: integer, minimum: 0, maximum: 100000000 }
        fundShareCents: { type: integer, minimum: 0, maximum: 100000000 }
        complementaryShareCents: { type: integer, minimum: 0, maximum: 100000000 }
        patientShareCents: { type: integer, minimum: 0, maximum: 100000000 }
        billsRemainderToPatient: { type: boolean, description: 'The nurse passed a rejected complementary share to the patient.' }
        patient: { $ref: '#/components/schemas/InvoicePatient' }
        prescriptions: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/InvoicePrescription' } }
        previousRevision: { allOf: [{ $ref: '#/components/schemas/BilledIdentity' }], nullable: true, description: 'Null in revision 1.' }
        createdAt: { type: string, format: date-time }
        queuedAt: { type: string, format: date-time, nullable: true }
        paperSheetSentOn: { type: string, format: date, nullable: true }
        writeOffs: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/WriteOff' }, default: [] }
        rejections: { type: array, maxItems: 2, items: { $ref: '#/components/schemas/InvoiceRejection' }, readOnly: true }
        events: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/InvoiceEvent' }, readOnly: true }
        paidCents: { type: integer, minimum: -100000000, maximum: 100000000, readOnly: true, description: 'Remitted by the fund and the insurer.' }
        paidOn: { type: string, format: date, nullable: true, readOnly: true, description: 'Date of their latest transfer.' }
    Remittance:
      description: One bank transfer from a payer. The phone writes only reconciledOn.
      type: object
      additionalProperties: false
      required: [id, payer, reference, amountCents, paidOn, reconciledOn]
      properties:
        id: { type: string, format: uuid }
        payer: { allOf: [{ $ref: '#/components/schemas/Payer' }], readOnly: true }
        reference: { type: string, maxLength: 100, readOnly: true }
        amountCents: { type: integer, minimum: -100000000, maximum: 100000000, readOnly: true }
        paidOn: { type: string, format: date, readOnly: true }
        reconciledOn: { type: string, format: date, nullable: true }
    Payment:
      description: >-
        Money received for one invoice. The phone writes direct payments, whose remittanceId is null,
        and the invoiceId of a remitted payment whose isMatched is false.
      type: object
      additionalProperties: false
      required: [id, invoiceId, invoiceNumber, remittanceId, isMatched, payer, method, amountCents, paidOn]
      properties:
        id: { type: string, format: uuid }
        invoiceId: { type: string, format: uuid, nullable: true, description: 'Null when the money matches no invoice.' }
        invoiceNumber: { type: integer, minimum: 1, maximum: 100000000, nullable: true, description: 'The number that the remittance quotes.' }
        remittanceId: { type: string, format: uuid, nullable: true }
        isMatched:
          { type: boolean, default: false, readOnly: true, description: 'True when the server matched it by number. It is then a paid event of its invoice.' }
        payer: { $ref: '#/components/schemas/Payer' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        amountCents: { type: integer, minimum: -100000000, maximum: 100000000, description: 'Negative for a recovery.' }
        paidOn: { type: string, format: date }
    InvoiceStatus: { type: string, enum: [draft, queued, sent, acknowledged, rejected, paid] }
    InvoiceMode: { type: string, enum: [card, degraded] }
    Payer: { type: string, enum: [fund, complementary, patient] }
    PaymentMethod: { type: string, enum: [transfer, cash, cheque] }
    BilledIdentity:
      description: The identifying data that a revision was sent with.
      type: object
      additionalProperties: false
      required: [patient, prescriptions]
      properties:
        patient: { $ref: '#/components/schemas/InvoicePatient' }
        prescriptions: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/InvoicePrescription' } }
    WriteOff:
      description: The part of one payer's share that the nurse no longer expects.
      type: object
      additionalProperties: false
      required: [payer, amountCents]
      properties:
        payer: { $ref: '#/components/schemas/Payer' }
        amountCents: { type: integer, minimum: 1, maximum: 100000000 }
    InvoiceRejection:
      description: A payer's rejection that no later revision has answered.
      type: object
      additionalProperties: false
      required: [payer, revision, rejectCode, rejectText]
      properties:
        payer: { $ref: '#/components/schemas/Payer' }
        revision: { type: integer, minimum: 1, maximum: 1000 }
        rejectCode: { type: string, minLength: 1, maxLength: 40 }
        rejectText: { type: string, maxLength: 500, nullable: true }
    InvoiceEvent:
      description: >-
        An entry of the log from which status, rejections, paidCents and paidOn are computed.
        A queued event holds what one revision bills one payer; 0 withdraws that payer's share.
        A paid event is a matched payment, and a paid_manually event is an insurer's payment that the nurse recorded or assigned.
      type: object
      additionalProperties: false
      required: [id, type, revision, occurredAt, payer, rejectCode, rejectText, amountCents, paidOn]
      properties:
        id: { type: string, minLength: 1, maxLength: 120, description: 'Unique within the invoice.' }
        type: { type: string, enum: [queued, sent, acknowledged, rejected, paid, paid_manually] }
        revision: { type: integer, minimum: 1, maximum: 1000 }
        occurredAt: { type: string, format: date-time }
        payer: { allOf: [{ $ref: '#/components/schemas/Payer' }], nullable: true }
        rejectCode: { type: string, maxLength: 40, nullable: true }
        rejectText: { type: string, maxLength: 500, nullable: true }
        amountCents: { type: integer, minimum: -100000000, maximum: 100000000, nullable: true }
        paidOn: { type: string, format: date, nullable: true }
    SendRequest:
      description: Names the revision to send. invoiceId and totalCents must match what was queued under that number and revision.
      type: object
      additionalProperties: false
      required: [invoiceId, revision, totalCents]
      properties:
        invoiceId: { type: string, format: uuid }
        revision: { type: integer, minimum: 1, maximum: 1000 }
        totalCents: { type: integer, minimum: 0, maximum: 100000000 }
    SendReply:
      type: object
      required: [outcome]
      properties:
        outcome: { type: string, enum: [accepted, rejected] }
        rejectCode: { type: string, minLength: 1, maxLength: 40, description: 'Present when the outcome is rejected.' }
        rejectText: { type: string, maxLength: 500 }
    InvoicePage:
      type: object
      required: [invoices, cursor, hasMore]
      properties:
        invoices: { type: array, items: { $ref: '#/components/schemas/Invoice' }, x-go-type: '[]json.RawMessage' }
        cursor: { type: string }
        hasMore: { type: boolean }
    EligibilityRequest:
      type: object
      additionalProperties: false
      required: [patient, careDate]
      properties:
        patient: { $ref: '#/components/schemas/InvoicePatient' }
        careDate: { type: string, format: date }
    Eligibility:
      description: A patient's rights on the care date. A part is null when its payer did not answer for this patient.
      type: object
      required: [fund, complementary]
      properties:
        fund: { allOf: [{ $ref: '#/components/schemas/FundRights' }], nullable: true }
        complementary: { allOf: [{ $ref: '#/components/schemas/ComplementaryRights' }], nullable: true }
    FundRights:
      type: object
      required: [fundCode, fundScheme, fullExemption]
      properties:
        fundCode: { type: string, pattern: '^[0-9]{9}$' }
        fundScheme: { $ref: '#/components/schemas/FundScheme' }
        fullExemption: { type: boolean }
    ComplementaryRights:
      description: Both fields are null when the patient has no complementary cover.
      type: object
      required: [complementaryId, memberNo]
      properties:
        complementaryId: { type: string, maxLength: 40, nullable: true }
        memberNo: { type: string, maxLength: 40, nullable: true }
