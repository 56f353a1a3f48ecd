paths:
  /prescriptions/{prescriptionId}/photos/{photoId}:
    put:
      operationId: uploadPhoto
      summary: Store one page of a prescription. Repeating the request is harmless.
      description: >-
        The prescription must already list photoId, or the answer is 404. A file that
        is neither JPEG nor PNG gets 415, whatever its name and declared type.
      x-max-body-bytes: 12582912
      parameters:
        - { name: prescriptionId, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: photoId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '204': { description: The photo is stored. }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: downloadPhoto
      summary: Return one page of one of the nurse's prescriptions.
      parameters:
        - { name: prescriptionId, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: photoId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A JPEG or PNG file.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
