components:
  schemas:
    Profile:
      description: The nurse's practice profile. Its id is the nurse's id.
      type: object
      additionalProperties: false
      required: [id, firstName, lastName, professionalId, billingId, rpps, postcode, zone, coordinates]
      properties:
        id: { type: string, format: uuid }
        firstName: { type: string, minLength: 1, maxLength: 100 }
        lastName: { type: string, minLength: 1, maxLength: 100 }
        professionalId: { type: string, pattern: '^[0-9]{9}$' }
        billingId: { type: string, minLength: 1, maxLength: 20 }
        rpps: { type: string, pattern: '^[0-9]{11}$', nullable: true }
        postcode: { type: string, pattern: '^[0-9]{5}$' }
        zone: { $ref: '#/components/schemas/TravelZone' }
        coordinates: { allOf: [{ $ref: '#/components/schemas/Coordinates' }], nullable: true, description: 'The home base.' }
