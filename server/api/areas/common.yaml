openapi: 3.0.3
info:
  title: Chevet API
  version: 1.0.0
  description: >-
    Money is integer cents. The format local-date-time is a wall-clock time,
    YYYY-MM-DDTHH:mm; date-time is UTC with milliseconds.
security:
  - nurseToken: []
paths: {}
components:
  securitySchemes:
    nurseToken: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    ErrorBody:
      description: The shape of every error.
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: 'Stable snake_case identifier that the app translates.' }
        message: { type: string, description: 'Technical English, not shown to nurses.' }
        field: { type: string, description: 'The request field at fault.' }
    TimeOfDay: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
    TravelZone: { type: string, enum: [plain, mountain, urban] }
    CareLocation: { type: string, enum: [home, practice] }
    Travel:
      type: object
      additionalProperties: false
      required: [zone, roundTripKm]
      properties:
        zone: { $ref: '#/components/schemas/TravelZone' }
        roundTripKm: { type: number, format: double, minimum: 0, maximum: 1000 }
    Coordinates:
      type: object
      additionalProperties: false
      required: [latitude, longitude]
      properties:
        latitude: { type: number, format: double, minimum: -90, maximum: 90 }
        longitude: { type: number, format: double, minimum: -180, maximum: 180 }
