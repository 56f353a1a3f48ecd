components:
  schemas:
    VitalSign:
      type: object
      additionalProperties: false
      required: [id, visitId, patientId, measuredAt, type, value, source]
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        patientId: { type: string, format: uuid }
        measuredAt: { type: string, format: local-date-time }
        type: { $ref: '#/components/schemas/VitalSignType' }
        value: { type: number, format: double, minimum: 0, maximum: 10000 }
        source: { type: string, enum: [typed, voice] }
    VitalSignType: { type: string, enum: [bp_sys, bp_dia, pulse, temp, glucose, spo2] }
