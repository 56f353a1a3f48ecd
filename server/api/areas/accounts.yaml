paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and open a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionGrant' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/login:
    post:
      operationId: logIn
      summary: Open a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionGrant' }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getAccount
      summary: Read the account and its practice profile.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: saveProfile
      summary: Replace the practice profile.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Profile' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 254 }
        password: { type: string, maxLength: 72, description: 'At sign-up: 10 characters or more, 72 bytes at most.' }
        deviceName: { type: string, maxLength: 100 }
    SessionGrant:
      type: object
      required: [token, expiresAt, account]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        account: { $ref: '#/components/schemas/Account' }
    Account:
      type: object
      additionalProperties: false
      required: [id, email, createdAt, profile]
      properties:
        id: { type: string, format: uuid }
        email: { type: string, maxLength: 254 }
        createdAt: { type: string, format: date-time }
        profile: { allOf: [{ $ref: '#/components/schemas/Profile' }], nullable: true }
