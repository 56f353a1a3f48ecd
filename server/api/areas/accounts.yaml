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
  /auth/renew:
    post:
      operationId: renewSession
      summary: Extend this session and issue a new token for it.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionGrant' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke this session.
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sessions:
    get:
      operationId: listSessions
      summary: List the open sessions. This one comes first, then the most recently used.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/DeviceSession' } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sessions/{sessionId}:
    delete:
      operationId: revokeSession
      summary: Revoke a session.
      parameters:
        - { name: sessionId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password:
    put:
      operationId: changePassword
      summary: Change the password and revoke the other sessions.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset code. The answer is the same whether or not the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset/verify:
    post:
      operationId: verifyPasswordReset
      summary: Check a reset code without consuming it.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetCode' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset/complete:
    post:
      operationId: completePasswordReset
      summary: Consume a reset code, set the password, revoke every session and open a new one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetCompletion' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionGrant' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/account-deletion:
    post:
      operationId: deleteAccount
      summary: Delete the account and its data. Answers 409 `claims_undelivered` while a claim waits for the gateway.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountDeletion' }
      responses:
        '204': { description: Success. }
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
    AccountDeletion:
      type: object
      required: [currentPassword]
      properties:
        currentPassword: { type: string, maxLength: 72 }
    DeviceSession:
      type: object
      required: [id, deviceName, createdAt, lastSeenAt, isCurrent]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string, description: 'Empty if the client gave none.' }
        createdAt: { type: string, format: date-time }
        lastSeenAt: { type: string, format: date-time, description: 'Precise to 15 minutes.' }
        isCurrent: { type: boolean }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, maxLength: 72 }
        newPassword: { type: string, maxLength: 72 }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
        language: { type: string, enum: [fr, en], description: 'The language of the mail. French if absent.' }
    PasswordResetCode:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, pattern: '^[0-9]{8}$' }
    PasswordResetCompletion:
      allOf:
        - { $ref: '#/components/schemas/PasswordResetCode' }
        - type: object
          required: [newPassword]
          properties:
            newPassword: { type: string, maxLength: 72 }
            deviceName: { type: string, maxLength: 100 }
