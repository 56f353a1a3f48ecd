paths:
  /sync:
    post:
      operationId: syncRecords
      summary: Push a batch of mutations, then pull a page of changes.
      description: A cursor from before a restore gets 409 epoch_changed, and no mutation is applied.
      x-max-body-bytes: 4194304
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
  /sync/offers:
    post:
      operationId: offerRecords
      summary: Offer a phone's records to a server that was restored from a backup.
      x-max-body-bytes: 4194304
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OfferRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /signals:
    get:
      operationId: listenToSignals
      summary: Open a websocket on which each message is a Signal.
      responses:
        '101':
          description: The connection is now a websocket.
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
        databaseId: { type: string, maxLength: 40, description: "Identifies the phone's database. It is the origin of the Signal that this push causes." }
        today: { type: string, format: date, description: "The phone's date, which selects the working set. Defaults to the server's." }
        isFullPull: { type: boolean, description: 'Pull every record again, as a phone does after its schema changes.' }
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
        previous:
          type: object
          additionalProperties: true
          description: The record as the phone held it before the mutation. Sent for the records that merge as a unit, and with photoIds.
    Offer:
      type: object
      required: [entity, recordId, fields]
      properties:
        entity: { $ref: '#/components/schemas/EntityName' }
        recordId: { type: string, format: uuid }
        fields: { type: object, additionalProperties: true, nullable: true, description: 'The whole record, or null for a deleted one.' }
    OfferRequest:
      type: object
      required: [cursor, offers]
      properties:
        cursor: { type: string, maxLength: 200, description: 'The cursor that got epoch_changed. It tells how recent the offers are.' }
        offers: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/Offer' } }
    OfferResponse:
      type: object
      required: [refusals]
      properties:
        refusals: { type: array, items: { $ref: '#/components/schemas/OfferRefusal' } }
    OfferRefusal:
      type: object
      required: [offerIndex, error]
      properties:
        offerIndex: { type: integer }
        error: { $ref: '#/components/schemas/ErrorBody' }
    Signal:
      description: Tells a phone that something changed. It carries no data.
      type: object
      required: [topic]
      properties:
        topic: { type: string }
        origin: { type: string, description: 'The databaseId of the push that caused the signal.' }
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
      required: [refusals, records, tombstones, cursor, hasMore, remainingCount, isWorkingSetComplete, serverTime]
      properties:
        refusals:
          type: array
          description: Every pushed mutation that is not listed here was applied.
          items: { $ref: '#/components/schemas/Refusal' }
        records: { $ref: '#/components/schemas/ChangedRecords' }
        tombstones: { type: array, items: { $ref: '#/components/schemas/Tombstone' } }
        cursor: { type: string }
        hasMore: { type: boolean }
        remainingCount: { type: integer, description: 'Estimated number of records left in a first sync.' }
        isWorkingSetComplete: { type: boolean, description: 'False while a first sync still owes records that Today needs.' }
        serverTime: { type: string, format: date-time }
