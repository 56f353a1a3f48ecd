paths:
  /sync:
    post:
      operationId: syncRecords
      summary: Push a batch of mutations, then pull a page of changes.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncResponse' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    EntityName:
      {
        type: string,
        enum:
          [profile, patient, prescription, visit, invoice, remittance, payment, vitalSign, reminder, cardReader, serviceActivation, expense, teleconsultation],
      }
    SyncRequest:
      type: object
      required: [cursor, mutations]
      properties:
        cursor: { type: string, maxLength: 200, nullable: true, description: 'Opaque. Null starts a first sync.' }
        mutations: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/Mutation' } }
    Mutation:
      type: object
      required: [id, entity, recordId, operation, fields]
      properties:
        id: { type: string, format: uuid, description: 'A repeated id is applied once and gets the same outcome.' }
        entity: { type: string, maxLength: 40, description: 'An EntityName. An unknown name refuses this mutation only.' }
        recordId: { type: string, format: uuid }
        operation:
          type: string
          enum: [create, update, delete]
          description: create carries every phone-owned field, update the changed ones, delete none.
        fields: { type: object, additionalProperties: true }
    Refusal:
      type: object
      required: [mutationId, error]
      properties:
        mutationId: { type: string, format: uuid }
        error: { $ref: '#/components/schemas/ErrorBody' }
    Tombstone:
      type: object
      required: [entity, recordId]
      properties:
        entity: { $ref: '#/components/schemas/EntityName' }
        recordId: { type: string, format: uuid }
    ChangedRecords:
      type: object
      properties:
        profile: { type: array, items: { $ref: '#/components/schemas/Profile' } }
        patient: { type: array, items: { $ref: '#/components/schemas/Patient' } }
        prescription: { type: array, items: { $ref: '#/components/schemas/Prescription' } }
        visit: { type: array, items: { $ref: '#/components/schemas/Visit' } }
        invoice: { type: array, items: { $ref: '#/components/schemas/Invoice' } }
        remittance: { type: array, items: { $ref: '#/components/schemas/Remittance' } }
        payment: { type: array, items: { $ref: '#/components/schemas/Payment' } }
        vitalSign: { type: array, items: { $ref: '#/components/schemas/VitalSign' } }
        reminder: { type: array, items: { $ref: '#/components/schemas/Reminder' } }
        cardReader: { type: array, items: { $ref: '#/components/schemas/CardReader' } }
        serviceActivation: { type: array, items: { $ref: '#/components/schemas/ServiceActivation' } }
        expense: { type: array, items: { $ref: '#/components/schemas/Expense' } }
        teleconsultation: { type: array, items: { $ref: '#/components/schemas/Teleconsultation' } }
    SyncResponse:
      type: object
      required: [refusals, records, tombstones, cursor, epoch, hasMore, remainingCount, isWorkingSetComplete, serverTime]
      properties:
        refusals:
          type: array
          description: Every pushed mutation that is not listed here was applied.
          items: { $ref: '#/components/schemas/Refusal' }
        records: { $ref: '#/components/schemas/ChangedRecords' }
        tombstones: { type: array, items: { $ref: '#/components/schemas/Tombstone' } }
        cursor: { type: string }
        epoch: { type: string, description: 'Changes when the server is restored from a backup.' }
        hasMore: { type: boolean }
        remainingCount: { type: integer, description: 'Estimated number of records left in a first sync.' }
        isWorkingSetComplete: { type: boolean, description: 'False while a first sync still owes records that Today needs.' }
        serverTime: { type: string, format: date-time }
