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
          billedPayers,
          patient,
          prescriptions,
          createdAt,
          queuedAt,
          paperSheetSentOn,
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
        billedPayers:
          { type: array, maxItems: 2, items: { $ref: '#/components/schemas/Payer' }, description: 'The payers that this revision bills through the gateway.' }
        patient: { $ref: '#/components/schemas/InvoicePatient' }
        prescriptions: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/InvoicePrescription' } }
        createdAt: { type: string, format: date-time }
        queuedAt: { type: string, format: date-time, nullable: true }
        paperSheetSentOn: { type: string, format: date, nullable: true }
        rejections: { type: array, maxItems: 2, items: { $ref: '#/components/schemas/InvoiceRejection' }, readOnly: true }
        events: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/InvoiceEvent' }, readOnly: true }
        paidCents: { type: integer, minimum: -100000000, maximum: 100000000, readOnly: true }
        paidOn: { type: string, format: date, nullable: true, readOnly: true }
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
      description: Money received for one invoice. The phone writes only a patient's payments.
      type: object
      additionalProperties: false
      required: [id, invoiceId, remittanceId, payer, method, amountCents, paidOn]
      properties:
        id: { type: string, format: uuid }
        invoiceId: { type: string, format: uuid, nullable: true, description: 'Null when the money matches no invoice.' }
        remittanceId: { type: string, format: uuid, nullable: true }
        payer: { $ref: '#/components/schemas/Payer' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        amountCents: { type: integer, minimum: -100000000, maximum: 100000000, description: 'Negative for a recovery.' }
        paidOn: { type: string, format: date }
    InvoiceStatus: { type: string, enum: [draft, queued, sent, acknowledged, rejected, paid] }
    InvoiceMode: { type: string, enum: [card, degraded] }
    Payer: { type: string, enum: [fund, complementary, patient] }
    PaymentMethod: { type: string, enum: [transfer, cash, cheque] }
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
      type: object
      additionalProperties: false
      required: [type, revision, occurredAt, payer, rejectCode, amountCents, paidOn]
      properties:
        type: { type: string, enum: [sent, acknowledged, rejected, paid] }
        revision: { type: integer, minimum: 1, maximum: 1000 }
        occurredAt: { type: string, format: date-time }
        payer: { allOf: [{ $ref: '#/components/schemas/Payer' }], nullable: true }
        rejectCode: { type: string, maxLength: 40, nullable: true }
        amountCents: { type: integer, minimum: -100000000, maximum: 100000000, nullable: true }
        paidOn: { type: string, format: date, nullable: true }
