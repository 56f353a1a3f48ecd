openapi: 3.0.3
info:
  title: Claims gateway
  version: 1.0.0
  description: >-
    What the Chevet server requires of the service at GATEWAY_URL, which carries claims to the
    funds and the complementary insurers. Money is integer cents.
security:
  - gatewayToken: []
paths:
  /submissions:
    post:
      operationId: submitClaim
      summary: Submit one revision of an invoice.
      description: A repeat with the same key and content returns the first reply. Keys never expire.
      parameters:
        - { name: Idempotency-Key, in: header, required: true, description: 'nurseId:number:revision', schema: { type: string } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Submission' }
      responses:
        '200':
          description: The claim was accepted, or rejected for every payer that it bills.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SendReply' }
        '422':
          description: The key was first used with other content.
  /events:
    get:
      operationId: listEvents
      summary: List the payers' events for all nurses, oldest first.
      description: An event may be listed more than once. A cursor stays valid for ever.
      parameters:
        - { name: since, in: query, required: true, description: 'Empty for the first page.', allowEmptyValue: true, schema: { type: string } }
      responses:
        '200':
          description: One page, of at most 32 MiB.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventPage' }
  /eligibility:
    post:
      operationId: checkEligibility
      summary: Ask the fund and the complementary insurer for a patient's rights.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: 'openapi.yaml#/components/schemas/EligibilityRequest' }
      responses:
        '200':
          description: The rights.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Eligibility' }
  /nurses/{nurseId}/numbers:
    get:
      operationId: listReceivedNumbers
      summary: List a nurse's invoice numbers, from a given one up to the highest received.
      parameters:
        - { name: nurseId, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: above, in: query, required: true, schema: { type: integer, minimum: 0 } }
      responses:
        '200':
          description: Each number once.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceivedNumbers' }
components:
  securitySchemes:
    gatewayToken: { type: http, scheme: bearer, description: GATEWAY_TOKEN }
  schemas:
    Submission:
      type: object
      additionalProperties: false
      required: [nurseId, number, revision, invoiceId, professionalId, billingId, mode, totalCents, shares, patient, prescriptions, lines]
      properties:
        nurseId: { type: string, format: uuid }
        number: { type: integer, minimum: 1 }
        revision: { type: integer, minimum: 1 }
        invoiceId: { type: string, format: uuid }
        professionalId: { type: string }
        billingId: { type: string }
        mode: { $ref: 'openapi.yaml#/components/schemas/InvoiceMode' }
        totalCents: { type: integer }
        shares: { type: array, minItems: 1, items: { $ref: '#/components/schemas/Share' }, description: 'The payers that this revision bills.' }
        patient: { $ref: 'openapi.yaml#/components/schemas/InvoicePatient' }
        prescriptions: { type: array, items: { $ref: 'openapi.yaml#/components/schemas/InvoicePrescription' } }
        lines: { type: array, items: { $ref: 'openapi.yaml#/components/schemas/InvoiceLine' } }
    SendReply: { $ref: 'openapi.yaml#/components/schemas/SendReply' }
    Eligibility: { $ref: 'openapi.yaml#/components/schemas/Eligibility' }
    Insurer: { type: string, enum: [fund, complementary] }
    Share:
      type: object
      required: [payer, amountCents]
      properties:
        payer: { $ref: '#/components/schemas/Insurer' }
        amountCents: { type: integer, minimum: 1 }
    EventPage:
      type: object
      required: [events, cursor, hasMore]
      properties:
        events: { type: array, items: { $ref: '#/components/schemas/Event' } }
        cursor: { type: string }
        hasMore: { type: boolean }
    Event:
      type: object
      required: [id, type, nurseId, payer, occurredAt]
      oneOf:
        - { properties: { type: { enum: [acknowledged] } }, required: [number, revision] }
        - { properties: { type: { enum: [rejected] } }, required: [number, revision, rejectCode] }
        - { properties: { type: { enum: [remittance] } }, required: [remittance] }
      properties:
        id: { type: string, format: uuid }
        type: { type: string, enum: [acknowledged, rejected, remittance] }
        nurseId: { type: string, format: uuid }
        payer: { $ref: '#/components/schemas/Insurer' }
        occurredAt: { type: string, format: date-time }
        number: { type: integer, minimum: 1, maximum: 100000000 }
        revision: { type: integer, minimum: 1, maximum: 1000 }
        rejectCode: { type: string, minLength: 1, maxLength: 40 }
        rejectText: { type: string, maxLength: 500 }
        remittance: { $ref: '#/components/schemas/Remittance' }
    Remittance:
      description: One bank transfer. The part of amountCents that no item explains is kept as unmatched money.
      type: object
      required: [reference, paidOn, amountCents, items]
      properties:
        reference: { type: string, maxLength: 100 }
        paidOn: { type: string, format: date }
        amountCents: { type: integer, minimum: -100000000, maximum: 100000000 }
        items: { type: array, items: { $ref: '#/components/schemas/RemittanceItem' } }
    RemittanceItem:
      type: object
      required: [number, revision, amountCents]
      properties:
        number: { type: integer, minimum: 1, maximum: 100000000 }
        revision: { type: integer, minimum: 1, maximum: 1000 }
        amountCents: { type: integer, minimum: -100000000, maximum: 100000000, description: 'Negative for a recovery.' }
    ReceivedNumbers: { type: array, items: { $ref: '#/components/schemas/ReceivedNumber' } }
    ReceivedNumber:
      type: object
      required: [number, invoiceId]
      properties:
        number: { type: integer, minimum: 1 }
        invoiceId: { type: string, format: uuid }
