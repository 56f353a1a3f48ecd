components:
  schemas:
    CardReader:
      type: object
      additionalProperties: false
      required: [id, serial, status, lastSeenAt]
      properties:
        id: { type: string, format: uuid }
        serial: { type: string, minLength: 1, maxLength: 100 }
        status: { $ref: '#/components/schemas/CardReaderStatus' }
        lastSeenAt: { type: string, format: date-time }
    CardReaderStatus: { type: string, enum: [paired, faulty, exchange_requested, replaced] }
