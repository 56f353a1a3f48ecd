# Code generated from areas/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Chevet API
  version: 1.0.0
  description: Money is integer cents. The format local-date-time is a wall-clock time, YYYY-MM-DDTHH:mm; date-time is UTC with milliseconds.
security:
  - nurseToken: []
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
            schema:
              $ref: '#/components/schemas/Credentials'
      responses:
        "201":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionGrant'
        default:
          $ref: '#/components/responses/Failure'
  /auth/login:
    post:
      operationId: logIn
      summary: Open a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionGrant'
        default:
          $ref: '#/components/responses/Failure'
  /auth/renew:
    post:
      operationId: renewSession
      summary: Extend this session and issue a new token for it.
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionGrant'
        default:
          $ref: '#/components/responses/Failure'
  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke this session.
      responses:
        "204":
          description: Success.
        default:
          $ref: '#/components/responses/Failure'
  /auth/sessions:
    get:
      operationId: listSessions
      summary: List the open sessions. This one comes first, then the most recently used.
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DeviceSession'
        default:
          $ref: '#/components/responses/Failure'
  /auth/sessions/{sessionId}:
    delete:
      operationId: revokeSession
      summary: Revoke a session.
      parameters:
        - name: sessionId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: Success.
        default:
          $ref: '#/components/responses/Failure'
  /auth/password:
    put:
      operationId: changePassword
      summary: Change the password and revoke the other sessions.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChange'
      responses:
        "204":
          description: Success.
        default:
          $ref: '#/components/responses/Failure'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset code. The answer is the same whether or not the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
      responses:
        "204":
          description: Success.
        default:
          $ref: '#/components/responses/Failure'
  /auth/password-reset/verify:
    post:
      operationId: verifyPasswordReset
      summary: Check a reset code without consuming it.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetCode'
      responses:
        "204":
          description: Success.
        default:
          $ref: '#/components/responses/Failure'
  /auth/password-reset/complete:
    post:
      operationId: completePasswordReset
      summary: Consume a reset code, set the password, revoke every session and open a new one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetCompletion'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionGrant'
        default:
          $ref: '#/components/responses/Failure'
  /auth/account-deletion:
    post:
      operationId: deleteAccount
      summary: Delete the account and its data. Answers 409 `claims_undelivered` while a claim waits for the gateway.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletion'
      responses:
        "204":
          description: Success.
        default:
          $ref: '#/components/responses/Failure'
  /me:
    get:
      operationId: getAccount
      summary: Read the account and its practice profile.
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: saveProfile
      summary: Replace the practice profile.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Profile'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          $ref: '#/components/responses/Failure'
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
            schema:
              $ref: '#/components/schemas/SyncRequest'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
        default:
          $ref: '#/components/responses/Failure'
  /sync/offers:
    post:
      operationId: offerRecords
      summary: Offer a phone's records to a server that was restored from a backup.
      x-max-body-bytes: 4194304
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OfferRequest'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferResponse'
        default:
          $ref: '#/components/responses/Failure'
  /signals:
    get:
      operationId: listenToSignals
      summary: Open a websocket on which each message is a Signal.
      responses:
        "101":
          description: The connection is now a websocket.
        default:
          $ref: '#/components/responses/Failure'
  /prescriptions/{prescriptionId}/photos/{photoId}:
    put:
      operationId: uploadPhoto
      summary: Store one page of a prescription. Repeating the request is harmless.
      description: The prescription must already list photoId, or the answer is 404. A file that is neither JPEG nor PNG gets 415, whatever its name and declared type.
      x-max-body-bytes: 12582912
      parameters:
        - name: prescriptionId
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: photoId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "204":
          description: The photo is stored.
        default:
          $ref: '#/components/responses/Failure'
    get:
      operationId: downloadPhoto
      summary: Return one page of one of the nurse's prescriptions.
      parameters:
        - name: prescriptionId
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: photoId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: A JPEG or PNG file.
          content:
            image/*:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /tariffs:
    get:
      operationId: listTariffs
      summary: List every tariff version.
      parameters:
        - name: If-None-Match
          in: header
          schema:
            type: string
            maxLength: 200
      responses:
        "200":
          description: Success.
          headers:
            ETag:
              required: true
              schema:
                type: string
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TariffList'
        "304":
          description: No version was published since the ETag in If-None-Match.
        default:
          $ref: '#/components/responses/Failure'
  /invoices:
    get:
      operationId: listInvoices
      summary: List the invoices that changed after a cursor.
      parameters:
        - name: since
          in: query
          description: A cursor from this operation or from /sync. Absent for the first page.
          allowEmptyValue: true
          schema:
            type: string
            maxLength: 200
          x-go-type-skip-optional-pointer: true
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoicePage'
        default:
          $ref: '#/components/responses/Failure'
  /invoices/{number}/send:
    post:
      operationId: sendInvoice
      summary: Deliver a queued revision to the gateway.
      description: The nurse, the number and the revision are the idempotency key. A repeat returns the stored reply, and the same key with other content gets 422. If the gateway does not answer, the status is 503 with the code gateway_unavailable, and the server retries by itself.
      parameters:
        - name: number
          in: path
          required: true
          schema:
            type: integer
            minimum: 1
            maximum: 100000000
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendRequest'
      responses:
        "200":
          description: The gateway's reply.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SendReply'
        default:
          $ref: '#/components/responses/Failure'
  /eligibility:
    post:
      operationId: checkEligibility
      summary: Ask the gateway for a patient's rights.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EligibilityRequest'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Eligibility'
        default:
          $ref: '#/components/responses/Failure'
  /tickets:
    get:
      operationId: listTickets
      summary: The nurse's 200 most recently active tickets, and the support team's contacts.
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TicketList'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: openTicket
      summary: Open a ticket.
      description: A repeated id returns the stored ticket. While an exchange is requested, another reader_exchange returns that ticket, whose id differs from the one sent.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTicket'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
        default:
          $ref: '#/components/responses/Failure'
  /tickets/{ticketId}/messages:
    get:
      operationId: listTicketMessages
      summary: A page of a ticket's messages, oldest first.
      parameters:
        - $ref: '#/components/parameters/TicketId'
        - $ref: '#/components/parameters/AfterMessageId'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TicketMessagePage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: sendTicketMessage
      summary: Add a message, which reopens the ticket. A repeated id returns the stored message.
      parameters:
        - $ref: '#/components/parameters/TicketId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTicketMessage'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TicketMessage'
        default:
          $ref: '#/components/responses/Failure'
  /tickets/{ticketId}/read-receipt:
    put:
      operationId: markTicketRead
      summary: Record how far the nurse has read, for all her phones. It never moves back.
      parameters:
        - $ref: '#/components/parameters/TicketId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadReceipt'
      responses:
        "204":
          description: Success.
        default:
          $ref: '#/components/responses/Failure'
  /content:
    get:
      operationId: listContent
      summary: A page of published content, newest first.
      parameters:
        - name: kind
          in: query
          schema:
            $ref: '#/components/schemas/ContentKind'
        - $ref: '#/components/parameters/BeforeSortKey'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContentPage'
        default:
          $ref: '#/components/responses/Failure'
  /content/{contentId}:
    get:
      operationId: getContent
      summary: One published item.
      parameters:
        - $ref: '#/components/parameters/ContentId'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContentItem'
        default:
          $ref: '#/components/responses/Failure'
  /content/{contentId}/questions:
    get:
      operationId: listQuestions
      summary: A page of a discussion, newest first. It holds the answered questions and the caller's own.
      parameters:
        - $ref: '#/components/parameters/ContentId'
        - $ref: '#/components/parameters/BeforeSortKey'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuestionPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: askQuestion
      summary: Ask about a webinar or tutorial. A repeated id returns the stored question.
      parameters:
        - $ref: '#/components/parameters/ContentId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewQuestion'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Question'
        default:
          $ref: '#/components/responses/Failure'
  /ads:
    get:
      operationId: listAds
      summary: The current banners. They are the same for everyone, so the caller is not identified.
      security: []
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdList'
        default:
          $ref: '#/components/responses/Failure'
  /ads/{adId}/image:
    get:
      operationId: getAdImage
      summary: A banner's PNG or JPEG image, which never changes.
      security: []
      parameters:
        - $ref: '#/components/parameters/AdId'
      responses:
        "200":
          description: Success.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/*:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /agent/login:
    post:
      operationId: logInAgent
      summary: Exchange an agent's e-mail and password for a token that lasts 12 hours.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AgentCredentials'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentGrant'
        default:
          $ref: '#/components/responses/Failure'
  /agent/tickets:
    get:
      operationId: listAgentTickets
      summary: A page of all nurses' tickets, most recently opened first.
      security:
        - agentToken: []
      parameters:
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/TicketStatus'
        - name: type
          in: query
          schema:
            $ref: '#/components/schemas/TicketType'
        - name: overdue
          in: query
          description: True keeps the exchanges still requested after their dueBy.
          schema:
            type: boolean
        - $ref: '#/components/parameters/BeforeSortKey'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentTicketPage'
        default:
          $ref: '#/components/responses/Failure'
  /agent/tickets/{ticketId}/messages:
    get:
      operationId: listAgentTicketMessages
      summary: A page of a ticket's messages, oldest first.
      security:
        - agentToken: []
      parameters:
        - $ref: '#/components/parameters/TicketId'
        - $ref: '#/components/parameters/AfterMessageId'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TicketMessagePage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: answerTicket
      summary: Reply to the nurse. A repeated id returns the stored message.
      security:
        - agentToken: []
      parameters:
        - $ref: '#/components/parameters/TicketId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTicketMessage'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TicketMessage'
        default:
          $ref: '#/components/responses/Failure'
  /agent/tickets/{ticketId}/close:
    post:
      operationId: closeTicket
      summary: Close a ticket. Refused with 409 while its exchange is requested.
      security:
        - agentToken: []
      parameters:
        - $ref: '#/components/parameters/TicketId'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
        default:
          $ref: '#/components/responses/Failure'
  /agent/tickets/{ticketId}/complete-exchange:
    post:
      operationId: completeExchange
      summary: Mark the reader replaced and close the ticket.
      security:
        - agentToken: []
      parameters:
        - $ref: '#/components/parameters/TicketId'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
        default:
          $ref: '#/components/responses/Failure'
  /agent/tickets/{ticketId}/cancel-exchange:
    post:
      operationId: cancelExchange
      summary: Return the reader to paired and close the ticket.
      security:
        - agentToken: []
      parameters:
        - $ref: '#/components/parameters/TicketId'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
        default:
          $ref: '#/components/responses/Failure'
  /agent/content:
    get:
      operationId: listAgentContent
      summary: A page of published and scheduled content, newest first.
      security:
        - agentToken: []
      parameters:
        - name: kind
          in: query
          schema:
            $ref: '#/components/schemas/ContentKind'
        - $ref: '#/components/parameters/BeforeSortKey'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContentPage'
        default:
          $ref: '#/components/responses/Failure'
  /agent/content/{contentId}:
    put:
      operationId: publishContent
      summary: Publish an item under an id chosen by the caller, or correct it.
      security:
        - agentToken: []
      x-max-body-bytes: 262144
      parameters:
        - $ref: '#/components/parameters/ContentId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContentDraft'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContentItem'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: withdrawContent
      summary: Withdraw an item. Publishing it again restores its discussion.
      security:
        - agentToken: []
      parameters:
        - $ref: '#/components/parameters/ContentId'
      responses:
        "204":
          description: Success.
        default:
          $ref: '#/components/responses/Failure'
  /agent/questions:
    get:
      operationId: listAgentQuestions
      summary: A page of the questions of all discussions, newest first.
      security:
        - agentToken: []
      parameters:
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/QuestionStatus'
        - $ref: '#/components/parameters/BeforeSortKey'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuestionPage'
        default:
          $ref: '#/components/responses/Failure'
  /agent/questions/{questionId}/answer:
    put:
      operationId: answerQuestion
      summary: Answer a question, which shows it to all nurses unless it is hidden.
      security:
        - agentToken: []
      parameters:
        - $ref: '#/components/parameters/QuestionId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionAnswer'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Question'
        default:
          $ref: '#/components/responses/Failure'
  /agent/questions/{questionId}/visibility:
    put:
      operationId: moderateQuestion
      summary: Hide a question from everyone but its author, or undo that.
      security:
        - agentToken: []
      parameters:
        - $ref: '#/components/parameters/QuestionId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionVisibility'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Question'
        default:
          $ref: '#/components/responses/Failure'
  /agent/ads:
    post:
      operationId: publishAd
      summary: Publish a banner. At most 20 run at once.
      security:
        - agentToken: []
      x-max-body-bytes: 524288
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdDraft'
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ad'
        default:
          $ref: '#/components/responses/Failure'
  /agent/ads/{adId}:
    delete:
      operationId: withdrawAd
      summary: Withdraw a banner.
      security:
        - agentToken: []
      parameters:
        - $ref: '#/components/parameters/AdId'
      responses:
        "204":
          description: Success.
        default:
          $ref: '#/components/responses/Failure'
  /agent/tariffs:
    post:
      operationId: publishTariff
      summary: Publish a tariff version.
      security:
        - agentToken: []
      x-max-body-bytes: 1048576
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TariffTable'
      responses:
        "204":
          description: Success.
        default:
          $ref: '#/components/responses/Failure'
components:
  securitySchemes:
    nurseToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    agentToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
  schemas:
    ErrorBody:
      description: The shape of every error.
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: Stable snake_case identifier that the app translates.
        message:
          type: string
          description: Technical English, not shown to nurses.
        field:
          type: string
          description: The request field at fault.
    TimeOfDay:
      type: string
      pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
    TravelZone:
      type: string
      enum:
        - plain
        - mountain
        - urban
    CareLocation:
      type: string
      enum:
        - home
        - practice
    Travel:
      type: object
      additionalProperties: false
      required:
        - zone
        - roundTripKm
      properties:
        zone:
          $ref: '#/components/schemas/TravelZone'
        roundTripKm:
          type: number
          format: double
          minimum: 0
          maximum: 1000
    Coordinates:
      type: object
      additionalProperties: false
      required:
        - latitude
        - longitude
      properties:
        latitude:
          type: number
          format: double
          minimum: -90
          maximum: 90
        longitude:
          type: number
          format: double
          minimum: -180
          maximum: 180
    Credentials:
      type: object
      required:
        - email
        - password
      properties:
        email:
          type: string
          maxLength: 254
        password:
          type: string
          maxLength: 72
          description: 'At sign-up: 10 characters or more, 72 bytes at most.'
        deviceName:
          type: string
          maxLength: 100
    SessionGrant:
      type: object
      required:
        - token
        - expiresAt
        - account
      properties:
        token:
          type: string
        expiresAt:
          type: string
          format: date-time
        account:
          $ref: '#/components/schemas/Account'
    Account:
      type: object
      additionalProperties: false
      required:
        - id
        - email
        - createdAt
        - profile
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          maxLength: 254
        createdAt:
          type: string
          format: date-time
        profile:
          allOf:
            - $ref: '#/components/schemas/Profile'
          nullable: true
    AccountDeletion:
      type: object
      required:
        - currentPassword
      properties:
        currentPassword:
          type: string
          maxLength: 72
    DeviceSession:
      type: object
      required:
        - id
        - deviceName
        - createdAt
        - lastSeenAt
        - isCurrent
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
          description: Empty if the client gave none.
        createdAt:
          type: string
          format: date-time
        lastSeenAt:
          type: string
          format: date-time
          description: Precise to 15 minutes.
        isCurrent:
          type: boolean
    PasswordChange:
      type: object
      required:
        - currentPassword
        - newPassword
      properties:
        currentPassword:
          type: string
          maxLength: 72
        newPassword:
          type: string
          maxLength: 72
    PasswordResetRequest:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 254
        language:
          type: string
          enum:
            - fr
            - en
          description: The language of the mail. French if absent.
    PasswordResetCode:
      type: object
      required:
        - email
        - code
      properties:
        email:
          type: string
          maxLength: 254
        code:
          type: string
          pattern: ^[0-9]{8}$
    PasswordResetCompletion:
      allOf:
        - $ref: '#/components/schemas/PasswordResetCode'
        - type: object
          required:
            - newPassword
          properties:
            newPassword:
              type: string
              maxLength: 72
            deviceName:
              type: string
              maxLength: 100
    Profile:
      description: The nurse's practice profile. Its id is the nurse's id.
      type: object
      additionalProperties: false
      required:
        - id
        - firstName
        - lastName
        - professionalId
        - billingId
        - rpps
        - postcode
        - zone
        - coordinates
      properties:
        id:
          type: string
          format: uuid
        firstName:
          type: string
          minLength: 1
          maxLength: 100
        lastName:
          type: string
          minLength: 1
          maxLength: 100
        professionalId:
          type: string
          pattern: ^[0-9]{9}$
        billingId:
          type: string
          minLength: 1
          maxLength: 20
        rpps:
          type: string
          pattern: ^[0-9]{11}$
          nullable: true
        postcode:
          type: string
          pattern: ^[0-9]{5}$
        zone:
          $ref: '#/components/schemas/TravelZone'
        coordinates:
          allOf:
            - $ref: '#/components/schemas/Coordinates'
          nullable: true
          description: The home base.
    EntityName:
      type: string
      enum:
        - profile
        - patient
        - prescription
        - visit
        - invoice
        - remittance
        - payment
        - vitalSign
        - reminder
        - cardReader
        - serviceActivation
        - expense
        - teleconsultation
    SyncRequest:
      type: object
      required:
        - cursor
        - mutations
      properties:
        cursor:
          type: string
          maxLength: 200
          nullable: true
          description: Opaque. Null starts a first sync.
        mutations:
          type: array
          maxItems: 1000
          items:
            $ref: '#/components/schemas/Mutation'
        databaseId:
          type: string
          maxLength: 40
          description: Identifies the phone's database. It is the origin of the Signal that this push causes.
        today:
          type: string
          format: date
          description: The phone's date, which selects the working set. Defaults to the server's.
        isFullPull:
          type: boolean
          description: Pull every record again, as a phone does after its schema changes.
    Mutation:
      type: object
      required:
        - id
        - entity
        - recordId
        - operation
        - fields
      properties:
        id:
          type: string
          format: uuid
          description: A repeated id is applied once and gets the same outcome.
        entity:
          type: string
          maxLength: 40
          description: An EntityName. An unknown name refuses this mutation only.
        recordId:
          type: string
          format: uuid
        operation:
          type: string
          enum:
            - create
            - update
            - delete
          description: create carries every phone-owned field, update the changed ones, delete none.
        fields:
          type: object
          additionalProperties: true
        previous:
          type: object
          additionalProperties: true
          description: The record as the phone held it before the mutation. Sent for the records that merge as a unit, and with photoIds.
    Offer:
      type: object
      required:
        - entity
        - recordId
        - fields
      properties:
        entity:
          $ref: '#/components/schemas/EntityName'
        recordId:
          type: string
          format: uuid
        fields:
          type: object
          additionalProperties: true
          nullable: true
          description: The whole record, or null for a deleted one.
    OfferRequest:
      type: object
      required:
        - cursor
        - offers
      properties:
        cursor:
          type: string
          maxLength: 200
          description: The cursor that got epoch_changed. It tells how recent the offers are.
        offers:
          type: array
          maxItems: 1000
          items:
            $ref: '#/components/schemas/Offer'
    OfferResponse:
      type: object
      required:
        - refusals
      properties:
        refusals:
          type: array
          items:
            $ref: '#/components/schemas/OfferRefusal'
    OfferRefusal:
      type: object
      required:
        - offerIndex
        - error
      properties:
        offerIndex:
          type: integer
        error:
          $ref: '#/components/schemas/ErrorBody'
    Signal:
      description: Tells a phone that something changed. It carries no data.
      type: object
      required:
        - topic
      properties:
        topic:
          type: string
        origin:
          type: string
          description: The databaseId of the push that caused the signal.
    Refusal:
      type: object
      required:
        - mutationId
        - error
      properties:
        mutationId:
          type: string
          format: uuid
        error:
          $ref: '#/components/schemas/ErrorBody'
    Tombstone:
      type: object
      required:
        - entity
        - recordId
      properties:
        entity:
          $ref: '#/components/schemas/EntityName'
        recordId:
          type: string
          format: uuid
    ChangedRecords:
      type: object
      properties:
        profile:
          type: array
          items:
            $ref: '#/components/schemas/Profile'
        patient:
          type: array
          items:
            $ref: '#/components/schemas/Patient'
        prescription:
          type: array
          items:
            $ref: '#/components/schemas/Prescription'
        visit:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
        invoice:
          type: array
          items:
            $ref: '#/components/schemas/Invoice'
        remittance:
          type: array
          items:
            $ref: '#/components/schemas/Remittance'
        payment:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        vitalSign:
          type: array
          items:
            $ref: '#/components/schemas/VitalSign'
        reminder:
          type: array
          items:
            $ref: '#/components/schemas/Reminder'
        cardReader:
          type: array
          items:
            $ref: '#/components/schemas/CardReader'
        serviceActivation:
          type: array
          items:
            $ref: '#/components/schemas/ServiceActivation'
        expense:
          type: array
          items:
            $ref: '#/components/schemas/Expense'
        teleconsultation:
          type: array
          items:
            $ref: '#/components/schemas/Teleconsultation'
    SyncResponse:
      type: object
      required:
        - refusals
        - records
        - tombstones
        - cursor
        - hasMore
        - remainingCount
        - isWorkingSetComplete
        - serverTime
      properties:
        refusals:
          type: array
          description: Every pushed mutation that is not listed here was applied.
          items:
            $ref: '#/components/schemas/Refusal'
        records:
          $ref: '#/components/schemas/ChangedRecords'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
        cursor:
          type: string
        hasMore:
          type: boolean
        remainingCount:
          type: integer
          description: Estimated number of records left in a first sync.
        isWorkingSetComplete:
          type: boolean
          description: False while a first sync still owes records that Today needs.
        serverTime:
          type: string
          format: date-time
    Patient:
      type: object
      additionalProperties: false
      required:
        - id
        - lastName
        - firstName
        - birthDate
        - ssn
        - insuredName
        - birthRank
        - fundCode
        - fundScheme
        - complementaryId
        - memberNo
        - coverStartOn
        - coverEndOn
        - fullExemption
        - isPalliative
        - lastBsiOn
        - address
        - phone
        - accessNotes
        - allergies
        - contactName
        - contactPhone
        - nextVisitNote
        - usualTravel
        - householdId
        - coordinates
        - createdAt
        - deletedAt
      properties:
        id:
          type: string
          format: uuid
        lastName:
          type: string
          minLength: 1
          maxLength: 100
        firstName:
          type: string
          minLength: 1
          maxLength: 100
        birthDate:
          type: string
          format: date
        ssn:
          type: string
          pattern: ^[0-9AB]{15}$
        insuredName:
          type: string
          maxLength: 200
          nullable: true
          description: The insured person, when the patient is billed under someone else's SSN.
        birthRank:
          type: integer
          minimum: 1
          maximum: 9
        fundCode:
          type: string
          pattern: ^[0-9]{9}$
          nullable: true
        fundScheme:
          allOf:
            - $ref: '#/components/schemas/FundScheme'
          description: Selects the fund rate in the tariff table.
        complementaryId:
          type: string
          maxLength: 40
          nullable: true
        memberNo:
          type: string
          maxLength: 40
          nullable: true
        coverStartOn:
          type: string
          format: date
          nullable: true
        coverEndOn:
          type: string
          format: date
          nullable: true
        fullExemption:
          type: boolean
        isPalliative:
          type: boolean
        lastBsiOn:
          type: string
          format: date
          nullable: true
          description: Date of the last BSI that was not billed through Chevet.
        address:
          type: string
          maxLength: 300
        phone:
          type: string
          maxLength: 30
          nullable: true
        accessNotes:
          type: string
          maxLength: 1000
          nullable: true
        allergies:
          type: string
          maxLength: 1000
          nullable: true
        contactName:
          type: string
          maxLength: 200
          nullable: true
        contactPhone:
          type: string
          maxLength: 30
          nullable: true
        nextVisitNote:
          type: string
          maxLength: 1000
          nullable: true
        usualTravel:
          allOf:
            - $ref: '#/components/schemas/Travel'
          nullable: true
        householdId:
          type: string
          format: uuid
          nullable: true
          description: Patients with the same value share one trip.
        coordinates:
          allOf:
            - $ref: '#/components/schemas/Coordinates'
          nullable: true
        createdAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          nullable: true
    FundScheme:
      type: string
      enum:
        - general
        - alsace_moselle
    Prescription:
      type: object
      additionalProperties: false
      required:
        - id
        - patientId
        - prescriberId
        - prescriberName
        - issuedOn
        - startOn
        - durationDays
        - status
        - endedOn
        - exemption
        - requiresNightCare
        - requiresDailyCare
        - hasPriorAgreement
        - careLocation
        - acts
        - treatments
        - suspensions
        - photoIds
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        prescriberId:
          type: string
          minLength: 9
          maxLength: 11
        prescriberName:
          type: string
          maxLength: 200
          nullable: true
        issuedOn:
          type: string
          format: date
        startOn:
          type: string
          format: date
        durationDays:
          type: integer
          minimum: 1
          maximum: 365
        status:
          type: string
          enum:
            - active
            - ended
        endedOn:
          type: string
          format: date
          nullable: true
          description: First day without care, when the nurse ended the prescription early.
        exemption:
          allOf:
            - $ref: '#/components/schemas/Exemption'
          nullable: true
        requiresNightCare:
          type: boolean
        requiresDailyCare:
          type: boolean
        hasPriorAgreement:
          type: boolean
        careLocation:
          $ref: '#/components/schemas/CareLocation'
        acts:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/PrescribedAct'
        treatments:
          type: array
          maxItems: 30
          items:
            $ref: '#/components/schemas/Treatment'
        suspensions:
          type: array
          maxItems: 30
          items:
            $ref: '#/components/schemas/Suspension'
        photoIds:
          type: array
          maxItems: 50
          items:
            type: string
            format: uuid
          description: A phone adds pages up to 10. Merging the pages of several phones can give more.
        createdAt:
          type: string
          format: date-time
    Exemption:
      type: string
      enum:
        - long_term_illness
        - maternity
        - work_accident
    PrescribedAct:
      type: object
      additionalProperties: false
      required:
        - id
        - actCode
        - perDay
        - times
        - weekdays
        - intervalDays
      properties:
        id:
          type: string
          format: uuid
        actCode:
          type: string
          minLength: 1
          maxLength: 60
        perDay:
          type: integer
          minimum: 1
          maximum: 6
        times:
          type: array
          maxItems: 6
          items:
            $ref: '#/components/schemas/TimeOfDay'
          description: One entry per perDay. A time repeats when the act is done twice in one visit.
        weekdays:
          type: array
          maxItems: 7
          items:
            type: integer
            minimum: 1
            maximum: 7
          description: ISO weekdays; Monday is 1.
        intervalDays:
          type: integer
          minimum: 2
          maximum: 365
          nullable: true
          description: Care every N days from startOn. When set, weekdays is ignored.
    Treatment:
      type: object
      additionalProperties: false
      required:
        - id
        - drug
        - dose
        - schedule
        - times
        - endOn
      properties:
        id:
          type: string
          format: uuid
        drug:
          type: string
          minLength: 1
          maxLength: 200
        dose:
          type: string
          minLength: 1
          maxLength: 100
        schedule:
          type: string
          maxLength: 200
        times:
          type: array
          maxItems: 6
          items:
            $ref: '#/components/schemas/TimeOfDay'
          description: Visits at which the treatment is due. Empty means every visit.
        endOn:
          type: string
          format: date
          description: Last day of the treatment.
    Suspension:
      description: A period without care. Both dates are inclusive.
      type: object
      additionalProperties: false
      required:
        - startOn
        - endOn
      properties:
        startOn:
          type: string
          format: date
        endOn:
          type: string
          format: date
    Visit:
      type: object
      additionalProperties: false
      required:
        - id
        - patientId
        - slotAt
        - plannedAt
        - status
        - plannedActs
        - performedActs
        - givenTreatments
        - performedAt
        - careLocation
        - travel
        - isUrgent
        - isPinned
        - tourMove
        - note
        - skipReason
        - validatedAt
        - invoiceId
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        slotAt:
          type: string
          format: local-date-time
          nullable: true
          description: The prescribed time that generated the visit; null for a visit that the nurse added.
        plannedAt:
          type: string
          format: local-date-time
          description: Equals slotAt until the visit is moved.
        status:
          allOf:
            - $ref: '#/components/schemas/VisitStatus'
          description: done means care is entered and not validated yet.
        plannedActs:
          type: array
          maxItems: 60
          items:
            $ref: '#/components/schemas/VisitAct'
        performedActs:
          type: array
          maxItems: 60
          items:
            $ref: '#/components/schemas/VisitAct'
        givenTreatments:
          type: array
          maxItems: 60
          items:
            $ref: '#/components/schemas/GivenTreatment'
        performedAt:
          type: string
          format: local-date-time
          nullable: true
        careLocation:
          $ref: '#/components/schemas/CareLocation'
        travel:
          allOf:
            - $ref: '#/components/schemas/Travel'
          nullable: true
        isUrgent:
          type: boolean
        isPinned:
          type: boolean
          description: The tour optimizer keeps a pinned visit at its time.
        tourMove:
          allOf:
            - $ref: '#/components/schemas/TourMove'
          nullable: true
        note:
          type: string
          maxLength: 2000
          nullable: true
        skipReason:
          allOf:
            - $ref: '#/components/schemas/SkipReason'
          nullable: true
        validatedAt:
          type: string
          format: date-time
          nullable: true
        invoiceId:
          type: string
          format: uuid
          nullable: true
    TourMove:
      description: A move by the tour optimizer. It can be undone for as long as plannedAt equals toAt.
      type: object
      additionalProperties: false
      required:
        - fromAt
        - toAt
      properties:
        fromAt:
          type: string
          format: local-date-time
        toAt:
          type: string
          format: local-date-time
    VisitStatus:
      type: string
      enum:
        - planned
        - done
        - validated
        - skipped
    SkipReason:
      type: string
      enum:
        - patient_absent
        - hospitalized
        - refused
        - day_off
        - other
    VisitAct:
      description: One occurrence of an act. Its rank and amount are on the invoice line.
      type: object
      additionalProperties: false
      required:
        - actCode
        - prescriptionId
      properties:
        actCode:
          type: string
          minLength: 1
          maxLength: 60
        prescriptionId:
          type: string
          format: uuid
          nullable: true
    GivenTreatment:
      type: object
      additionalProperties: false
      required:
        - treatmentId
        - drug
        - dose
      properties:
        treatmentId:
          type: string
          format: uuid
        drug:
          type: string
          minLength: 1
          maxLength: 200
        dose:
          type: string
          minLength: 1
          maxLength: 100
    InvoiceLine:
      type: object
      additionalProperties: false
      required:
        - visitId
        - performedAt
        - prescriptionId
        - kind
        - actCode
        - letterKey
        - coefficient
        - unitRateCents
        - percent
        - rank
        - amountCents
        - reason
        - fundRatePercent
      properties:
        visitId:
          type: string
          format: uuid
        performedAt:
          type: string
          format: local-date-time
        prescriptionId:
          type: string
          format: uuid
          nullable: true
        kind:
          type: string
          enum:
            - act
            - surcharge
            - travel
        actCode:
          type: string
          minLength: 1
          maxLength: 60
          nullable: true
        letterKey:
          type: string
          minLength: 1
          maxLength: 20
        coefficient:
          type: number
          format: double
          minimum: 0
          maximum: 10000
        unitRateCents:
          type: integer
          minimum: 0
          maximum: 100000000
        percent:
          type: integer
          minimum: 0
          maximum: 100
        rank:
          type: integer
          minimum: 1
          maximum: 100
          nullable: true
        amountCents:
          type: integer
          minimum: 0
          maximum: 100000000
          description: Zero for care that was given and is not paid.
        reason:
          $ref: '#/components/schemas/LineReason'
        fundRatePercent:
          $ref: '#/components/schemas/Percent'
    LineReason:
      description: The rule that set a line's amount.
      type: string
      enum:
        - only_act
        - first_act
        - second_act
        - later_act
        - first_group
        - second_group
        - exempt_act
        - after_exempt_act
        - unranked_act
        - daily_fee
        - daily_fee_already_billed
        - beside_daily_fee
        - included_in_daily_fee
        - single_small_act
        - complex_dressing
        - palliative_care
        - young_child
        - prescribed_night_care
        - prescribed_daily_care
        - urgent_call
        - home_visit
        - dependent_patient_visit
        - shared_dependent_trip
        - allowance_limit_reached
        - site_trip_limit_reached
        - shared_trip
        - travel_not_billable
        - kilometres
        - abated_kilometres
    InvoicePatient:
      description: A copy of the patient's identifying data as billed.
      type: object
      additionalProperties: false
      required:
        - lastName
        - firstName
        - birthDate
        - birthRank
        - ssn
        - insuredName
        - fundCode
        - fundScheme
        - complementaryId
        - memberNo
        - fullExemption
      properties:
        lastName:
          type: string
          minLength: 1
          maxLength: 100
        firstName:
          type: string
          minLength: 1
          maxLength: 100
        birthDate:
          type: string
          format: date
        birthRank:
          type: integer
          minimum: 1
          maximum: 9
        ssn:
          type: string
          pattern: ^[0-9AB]{15}$
        insuredName:
          type: string
          maxLength: 200
          nullable: true
        fundCode:
          type: string
          pattern: ^[0-9]{9}$
          nullable: true
        fundScheme:
          $ref: '#/components/schemas/FundScheme'
        complementaryId:
          type: string
          maxLength: 40
          nullable: true
        memberNo:
          type: string
          maxLength: 40
          nullable: true
        fullExemption:
          type: boolean
    InvoicePrescription:
      description: A copy of a prescription's identifying data as billed.
      type: object
      additionalProperties: false
      required:
        - id
        - prescriberId
        - prescriberName
        - issuedOn
        - exemption
      properties:
        id:
          type: string
          format: uuid
        prescriberId:
          type: string
          minLength: 9
          maxLength: 11
        prescriberName:
          type: string
          maxLength: 200
          nullable: true
        issuedOn:
          type: string
          format: date
        exemption:
          allOf:
            - $ref: '#/components/schemas/Exemption'
          nullable: true
    Percent:
      type: integer
      minimum: 0
      maximum: 100
    TariffList:
      type: object
      required:
        - tables
      properties:
        tables:
          type: array
          description: In order of publication. Of two tables with the same territory and validFrom, the later one applies.
          items:
            $ref: '#/components/schemas/TariffTable'
    TariffTable:
      description: One version of the nomenclature, complete in itself.
      type: object
      additionalProperties: false
      required:
        - version
        - validFrom
        - territory
        - source
        - ratesCents
        - fundRatePercents
        - secondActPercent
        - surcharges
        - holidays
        - travel
        - checks
        - families
        - acts
      properties:
        version:
          type: string
          pattern: ^[0-9A-Za-z][0-9A-Za-z._-]{0,59}$
        validFrom:
          type: string
          format: date
        territory:
          type: string
          pattern: ^(metropolitan|9[78][0-9])$
          description: metropolitan, or the first three digits of an overseas postcode.
        source:
          $ref: '#/components/schemas/TariffText'
        ratesCents:
          description: The unit rate of each letter key.
          type: object
          required:
            - AMI
            - AMX
            - MAU
            - MCI
            - MIE
            - NIGHT
            - DEEP_NIGHT
            - SUNDAY
            - IFD
            - IFI
            - IK
            - IKM
          maxProperties: 100
          additionalProperties:
            type: integer
            minimum: 1
            maximum: 100000
        fundRatePercents:
          $ref: '#/components/schemas/FundRatePercents'
        secondActPercent:
          $ref: '#/components/schemas/Percent'
        surcharges:
          $ref: '#/components/schemas/SurchargeRules'
        holidays:
          $ref: '#/components/schemas/HolidayRules'
        travel:
          $ref: '#/components/schemas/TravelRules'
        checks:
          $ref: '#/components/schemas/CheckThresholds'
        families:
          type: array
          minItems: 1
          maxItems: 50
          items:
            $ref: '#/components/schemas/ActFamily'
        acts:
          type: array
          minItems: 1
          maxItems: 500
          items:
            $ref: '#/components/schemas/TariffAct'
    TariffText:
      type: object
      additionalProperties: false
      required:
        - fr
        - en
      properties:
        fr:
          type: string
          minLength: 1
          maxLength: 500
        en:
          type: string
          minLength: 1
          maxLength: 500
    FundRatePercents:
      type: object
      additionalProperties: false
      required:
        - general
        - alsace_moselle
        - exempt
      properties:
        general:
          $ref: '#/components/schemas/Percent'
        alsace_moselle:
          $ref: '#/components/schemas/Percent'
        exempt:
          $ref: '#/components/schemas/Percent'
    SurchargeRules:
      type: object
      additionalProperties: false
      required:
        - mauMaxCoefficient
        - mieUnderAgeYears
        - night
        - deepNight
        - urgentSaturdayFrom
      properties:
        mauMaxCoefficient:
          type: number
          format: double
          minimum: 0
          maximum: 100
        mieUnderAgeYears:
          type: integer
          minimum: 0
          maximum: 150
        night:
          $ref: '#/components/schemas/NightHours'
        deepNight:
          $ref: '#/components/schemas/NightHours'
        urgentSaturdayFrom:
          $ref: '#/components/schemas/TimeOfDay'
    NightHours:
      description: Hours that span midnight. start is included and end is not.
      type: object
      additionalProperties: false
      required:
        - start
        - end
      properties:
        start:
          $ref: '#/components/schemas/TimeOfDay'
        end:
          $ref: '#/components/schemas/TimeOfDay'
    HolidayRules:
      type: object
      additionalProperties: false
      required:
        - fixedDates
        - daysAfterEaster
      properties:
        fixedDates:
          type: array
          maxItems: 30
          items:
            type: string
            pattern: ^(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$
          description: MM-DD.
        daysAfterEaster:
          type: array
          maxItems: 30
          items:
            type: integer
            minimum: -60
            maximum: 100
    TravelRules:
      type: object
      additionalProperties: false
      required:
        - plainDeductibleKm
        - mountainDeductibleKm
        - dailyBands
        - maxIfiPerDay
        - maxSiteTripsPerDay
        - sharedIfiCoefficient
        - sharedTripGapMinutes
      properties:
        plainDeductibleKm:
          type: integer
          minimum: 0
          maximum: 100
        mountainDeductibleKm:
          type: integer
          minimum: 0
          maximum: 100
        dailyBands:
          description: Consecutive bands of one nurse's billable kilometres in a day, by falling percent. Kilometres past the last band are not paid.
          type: array
          minItems: 1
          maxItems: 5
          items:
            $ref: '#/components/schemas/KilometreBand'
        maxIfiPerDay:
          type: integer
          minimum: 1
          maximum: 24
        maxSiteTripsPerDay:
          type: integer
          minimum: 1
          maximum: 24
          description: The trips of one nurse to teleconsultation sites.
        sharedIfiCoefficient:
          type: number
          format: double
          minimum: 0
          maximum: 1
        sharedTripGapMinutes:
          type: integer
          minimum: 0
          maximum: 1440
          description: The longest gap between two visits of one trip.
    KilometreBand:
      type: object
      additionalProperties: false
      required:
        - lengthKm
        - percent
      properties:
        lengthKm:
          type: integer
          minimum: 1
          maximum: 100000
        percent:
          type: integer
          minimum: 1
          maximum: 100
    CheckThresholds:
      type: object
      additionalProperties: false
      required:
        - maxRoundTripKm
        - sendWithinWorkingDays
        - bsiValidityMonths
        - woundEpisodeGapMonths
      properties:
        maxRoundTripKm:
          type: integer
          minimum: 1
          maximum: 1000
        sendWithinWorkingDays:
          type: integer
          minimum: 1
          maximum: 365
        bsiValidityMonths:
          type: integer
          minimum: 1
          maximum: 60
        woundEpisodeGapMonths:
          type: integer
          minimum: 1
          maximum: 12
    ActFamily:
      type: object
      additionalProperties: false
      required:
        - code
        - label
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 60
        label:
          $ref: '#/components/schemas/TariffText'
    ActCodes:
      type: array
      maxItems: 100
      items:
        type: string
        minLength: 1
        maxLength: 60
    TariffAct:
      type: object
      additionalProperties: false
      required:
        - code
        - family
        - label
        - synonyms
        - article
        - page
        - letterKey
        - coefficient
        - cumulation
        - dailyFeePercent
        - mci
        - requiresPrescription
        - limits
      properties:
        code:
          type: string
          pattern: ^[a-z][a-z0-9_]{0,59}$
        family:
          type: string
          minLength: 1
          maxLength: 60
        label:
          $ref: '#/components/schemas/TariffText'
        conditions:
          allOf:
            - $ref: '#/components/schemas/TariffText'
          description: Conditions that only the nurse can verify.
        synonyms:
          type: array
          maxItems: 30
          items:
            type: string
            minLength: 1
            maxLength: 60
        isCommon:
          type: boolean
          description: Offered first until the nurse has a history of her own.
        category:
          type: string
          enum:
            - daily_fee
            - bsi
            - wound_care
          description: Set on the acts that a rule refers to as a class.
        article:
          type: string
          minLength: 1
          maxLength: 20
        page:
          type: integer
          minimum: 1
          maximum: 10000
        letterKey:
          type: string
          minLength: 1
          maxLength: 20
        coefficient:
          type: number
          format: double
          minimum: 0.01
          maximum: 100
          description: Two decimals at most.
        cumulation:
          type: string
          enum:
            - ranked
            - exempt
            - unranked
            - unranked_at_home
            - group
            - with_dressing
        group:
          type: string
          minLength: 1
          maxLength: 60
          description: Set when cumulation is group.
        dailyFeePercent:
          $ref: '#/components/schemas/Percent'
        mci:
          type: string
          enum:
            - earned
            - if_palliative
            - not_earned
            - excluded
          description: excluded removes MCI from the whole visit.
        requiresPrescription:
          type: boolean
        prescribedWith:
          allOf:
            - $ref: '#/components/schemas/ActCodes'
          description: A prescription of one of these acts also covers this one.
        limits:
          $ref: '#/components/schemas/ActLimits'
    ActLimits:
      type: object
      additionalProperties: false
      properties:
        minAgeYears:
          type: integer
          minimum: 0
          maximum: 150
        underAgeYears:
          type: integer
          minimum: 1
          maximum: 150
        maxCounts:
          type: array
          maxItems: 7
          items:
            $ref: '#/components/schemas/ActCountLimit'
        maxSeriesDays:
          type: integer
          minimum: 1
          maximum: 365
          description: Counted from the first such act of the prescription, which is day 1.
        priorAgreementAfterMonths:
          type: integer
          minimum: 0
          maximum: 12
          description: Zero when the agreement is needed from the first act.
        isLoneAct:
          type: boolean
        notInVisitWith:
          $ref: '#/components/schemas/ActCodes'
        notOnDayWith:
          $ref: '#/components/schemas/ActCodes'
        hasNoTimeSurcharge:
          type: boolean
        travel:
          type: string
          enum:
            - never
            - anywhere
          description: By default, travel is billed for care at home only.
    ActCountLimit:
      type: object
      additionalProperties: false
      required:
        - count
        - period
      properties:
        count:
          type: integer
          minimum: 1
          maximum: 1000
        period:
          type: string
          enum:
            - visit
            - day
            - week
            - month
            - year
            - prescription
            - wound_episode
    Invoice:
      type: object
      additionalProperties: false
      required:
        - id
        - patientId
        - visitIds
        - careDate
        - number
        - revision
        - status
        - mode
        - tariffVersion
        - lines
        - totalCents
        - fundShareCents
        - complementaryShareCents
        - patientShareCents
        - billsRemainderToPatient
        - patient
        - prescriptions
        - previousRevision
        - createdAt
        - queuedAt
        - paperSheetSentOn
        - writeOffs
        - rejections
        - events
        - paidCents
        - paidOn
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        visitIds:
          type: array
          maxItems: 200
          items:
            type: string
            format: uuid
        careDate:
          type: string
          format: date
          description: Date of the earliest visit.
        number:
          type: integer
          minimum: 1
          maximum: 100000000
          nullable: true
          readOnly: true
        revision:
          type: integer
          minimum: 1
          maximum: 1000
        status:
          $ref: '#/components/schemas/InvoiceStatus'
        mode:
          $ref: '#/components/schemas/InvoiceMode'
        tariffVersion:
          type: string
          maxLength: 60
          nullable: true
        lines:
          type: array
          maxItems: 2000
          items:
            $ref: '#/components/schemas/InvoiceLine'
        totalCents:
          type: integer
          minimum: 0
          maximum: 100000000
        fundShareCents:
          type: integer
          minimum: 0
          maximum: 100000000
        complementaryShareCents:
          type: integer
          minimum: 0
          maximum: 100000000
        patientShareCents:
          type: integer
          minimum: 0
          maximum: 100000000
        billsRemainderToPatient:
          type: boolean
          description: The nurse passed a rejected complementary share to the patient.
        patient:
          $ref: '#/components/schemas/InvoicePatient'
        prescriptions:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/InvoicePrescription'
        previousRevision:
          allOf:
            - $ref: '#/components/schemas/BilledIdentity'
          nullable: true
          description: Null in revision 1.
        createdAt:
          type: string
          format: date-time
        queuedAt:
          type: string
          format: date-time
          nullable: true
        paperSheetSentOn:
          type: string
          format: date
          nullable: true
        writeOffs:
          type: array
          maxItems: 3
          items:
            $ref: '#/components/schemas/WriteOff'
          default: []
        rejections:
          type: array
          maxItems: 2
          items:
            $ref: '#/components/schemas/InvoiceRejection'
          readOnly: true
        events:
          type: array
          maxItems: 1000
          items:
            $ref: '#/components/schemas/InvoiceEvent'
          readOnly: true
        paidCents:
          type: integer
          minimum: -100000000
          maximum: 100000000
          readOnly: true
          description: Remitted by the fund and the insurer.
        paidOn:
          type: string
          format: date
          nullable: true
          readOnly: true
          description: Date of their latest transfer.
    Remittance:
      description: One bank transfer from a payer. The phone writes only reconciledOn.
      type: object
      additionalProperties: false
      required:
        - id
        - payer
        - reference
        - amountCents
        - paidOn
        - reconciledOn
      properties:
        id:
          type: string
          format: uuid
        payer:
          allOf:
            - $ref: '#/components/schemas/Payer'
          readOnly: true
        reference:
          type: string
          maxLength: 100
          readOnly: true
        amountCents:
          type: integer
          minimum: -100000000
          maximum: 100000000
          readOnly: true
        paidOn:
          type: string
          format: date
          readOnly: true
        reconciledOn:
          type: string
          format: date
          nullable: true
    Payment:
      description: Money received for one invoice. The phone writes direct payments, whose remittanceId is null, and the invoiceId of a remitted payment whose isMatched is false.
      type: object
      additionalProperties: false
      required:
        - id
        - invoiceId
        - invoiceNumber
        - remittanceId
        - isMatched
        - payer
        - method
        - amountCents
        - paidOn
      properties:
        id:
          type: string
          format: uuid
        invoiceId:
          type: string
          format: uuid
          nullable: true
          description: Null when the money matches no invoice.
        invoiceNumber:
          type: integer
          minimum: 1
          maximum: 100000000
          nullable: true
          description: The number that the remittance quotes.
        remittanceId:
          type: string
          format: uuid
          nullable: true
        isMatched:
          type: boolean
          default: false
          readOnly: true
          description: True when the server matched it by number. It is then a paid event of its invoice.
        payer:
          $ref: '#/components/schemas/Payer'
        method:
          $ref: '#/components/schemas/PaymentMethod'
        amountCents:
          type: integer
          minimum: -100000000
          maximum: 100000000
          description: Negative for a recovery.
        paidOn:
          type: string
          format: date
    InvoiceStatus:
      type: string
      enum:
        - draft
        - queued
        - sent
        - acknowledged
        - rejected
        - paid
    InvoiceMode:
      type: string
      enum:
        - card
        - degraded
    Payer:
      type: string
      enum:
        - fund
        - complementary
        - patient
    PaymentMethod:
      type: string
      enum:
        - transfer
        - cash
        - cheque
    BilledIdentity:
      description: The identifying data that a revision was sent with.
      type: object
      additionalProperties: false
      required:
        - patient
        - prescriptions
      properties:
        patient:
          $ref: '#/components/schemas/InvoicePatient'
        prescriptions:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/InvoicePrescription'
    WriteOff:
      description: The part of one payer's share that the nurse no longer expects.
      type: object
      additionalProperties: false
      required:
        - payer
        - amountCents
      properties:
        payer:
          $ref: '#/components/schemas/Payer'
        amountCents:
          type: integer
          minimum: 1
          maximum: 100000000
    InvoiceRejection:
      description: A payer's rejection that no later revision has answered.
      type: object
      additionalProperties: false
      required:
        - payer
        - revision
        - rejectCode
        - rejectText
      properties:
        payer:
          $ref: '#/components/schemas/Payer'
        revision:
          type: integer
          minimum: 1
          maximum: 1000
        rejectCode:
          type: string
          minLength: 1
          maxLength: 40
        rejectText:
          type: string
          maxLength: 500
          nullable: true
    InvoiceEvent:
      description: An entry of the log from which status, rejections, paidCents and paidOn are computed. A queued event holds what one revision bills one payer; 0 withdraws that payer's share. A paid event is a matched payment, and a paid_manually event is an insurer's payment that the nurse recorded or assigned.
      type: object
      additionalProperties: false
      required:
        - id
        - type
        - revision
        - occurredAt
        - payer
        - rejectCode
        - rejectText
        - amountCents
        - paidOn
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 120
          description: Unique within the invoice.
        type:
          type: string
          enum:
            - queued
            - sent
            - acknowledged
            - rejected
            - paid
            - paid_manually
        revision:
          type: integer
          minimum: 1
          maximum: 1000
        occurredAt:
          type: string
          format: date-time
        payer:
          allOf:
            - $ref: '#/components/schemas/Payer'
          nullable: true
        rejectCode:
          type: string
          maxLength: 40
          nullable: true
        rejectText:
          type: string
          maxLength: 500
          nullable: true
        amountCents:
          type: integer
          minimum: -100000000
          maximum: 100000000
          nullable: true
        paidOn:
          type: string
          format: date
          nullable: true
    SendRequest:
      description: Names the revision to send. invoiceId and totalCents must match what was queued under that number and revision.
      type: object
      additionalProperties: false
      required:
        - invoiceId
        - revision
        - totalCents
      properties:
        invoiceId:
          type: string
          format: uuid
        revision:
          type: integer
          minimum: 1
          maximum: 1000
        totalCents:
          type: integer
          minimum: 0
          maximum: 100000000
    SendReply:
      type: object
      required:
        - outcome
      properties:
        outcome:
          type: string
          enum:
            - accepted
            - rejected
        rejectCode:
          type: string
          minLength: 1
          maxLength: 40
          description: Present when the outcome is rejected.
        rejectText:
          type: string
          maxLength: 500
    InvoicePage:
      type: object
      required:
        - invoices
        - cursor
        - hasMore
      properties:
        invoices:
          type: array
          items:
            $ref: '#/components/schemas/Invoice'
          x-go-type: '[]json.RawMessage'
        cursor:
          type: string
        hasMore:
          type: boolean
    EligibilityRequest:
      type: object
      additionalProperties: false
      required:
        - patient
        - careDate
      properties:
        patient:
          $ref: '#/components/schemas/InvoicePatient'
        careDate:
          type: string
          format: date
    Eligibility:
      description: A patient's rights on the care date. A part is null when its payer did not answer for this patient.
      type: object
      required:
        - fund
        - complementary
      properties:
        fund:
          allOf:
            - $ref: '#/components/schemas/FundRights'
          nullable: true
        complementary:
          allOf:
            - $ref: '#/components/schemas/ComplementaryRights'
          nullable: true
    FundRights:
      type: object
      required:
        - fundCode
        - fundScheme
        - fullExemption
      properties:
        fundCode:
          type: string
          pattern: ^[0-9]{9}$
        fundScheme:
          $ref: '#/components/schemas/FundScheme'
        fullExemption:
          type: boolean
    ComplementaryRights:
      description: Both fields are null when the patient has no complementary cover.
      type: object
      required:
        - complementaryId
        - memberNo
      properties:
        complementaryId:
          type: string
          maxLength: 40
          nullable: true
        memberNo:
          type: string
          maxLength: 40
          nullable: true
    VitalSign:
      type: object
      additionalProperties: false
      required:
        - id
        - visitId
        - patientId
        - measuredAt
        - type
        - value
        - source
      properties:
        id:
          type: string
          format: uuid
        visitId:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        measuredAt:
          type: string
          format: local-date-time
        type:
          $ref: '#/components/schemas/VitalSignType'
        value:
          type: number
          format: double
          minimum: 0
          maximum: 10000
        source:
          type: string
          enum:
            - typed
            - voice
    VitalSignType:
      type: string
      enum:
        - bp_sys
        - bp_dia
        - pulse
        - temp
        - glucose
        - spo2
    Reminder:
      type: object
      additionalProperties: false
      required:
        - id
        - patientId
        - kind
        - subjectId
        - text
        - dueAt
        - auto
        - done
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
          nullable: true
        kind:
          $ref: '#/components/schemas/ReminderKind'
        subjectId:
          type: string
          format: uuid
          nullable: true
          description: The visit, prescription, invoice or content that the reminder is about.
        text:
          type: string
          maxLength: 140
        dueAt:
          type: string
          format: local-date-time
        auto:
          type: boolean
        done:
          type: boolean
    ReminderKind:
      type: string
      enum:
        - manual
        - late_visit
        - prescription_ending
        - invoice_rejected
        - webinar
        - teleconsultation
    CardReader:
      type: object
      additionalProperties: false
      required:
        - id
        - serial
        - status
        - lastSeenAt
      properties:
        id:
          type: string
          format: uuid
        serial:
          type: string
          minLength: 1
          maxLength: 100
        status:
          $ref: '#/components/schemas/CardReaderStatus'
        lastSeenAt:
          type: string
          format: date-time
    CardReaderStatus:
      type: string
      enum:
        - paired
        - faulty
        - exchange_requested
        - replaced
    ServiceActivation:
      type: object
      additionalProperties: false
      required:
        - id
        - service
        - active
        - since
        - careTimings
      properties:
        id:
          type: string
          format: uuid
        service:
          $ref: '#/components/schemas/OptionalService'
        active:
          type: boolean
        since:
          type: string
          format: date
        careTimings:
          description: The tour optimizer's timings that the nurse changed. Empty for the other services.
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/CareTiming'
    CareTiming:
      description: How far a kind of care may move from its planned time, and how long it takes.
      type: object
      additionalProperties: false
      required:
        - kind
        - earlyMinutes
        - lateMinutes
        - durationMinutes
      properties:
        kind:
          $ref: '#/components/schemas/CareKind'
        earlyMinutes:
          type: integer
          minimum: 0
          maximum: 360
        lateMinutes:
          type: integer
          minimum: 0
          maximum: 360
        durationMinutes:
          type: integer
          minimum: 1
          maximum: 240
    CareKind:
      type: string
      enum:
        - insulin
        - blood_draw
        - infusion
        - medication
        - dependency
        - dressing
        - complex_dressing
        - other
    Expense:
      type: object
      additionalProperties: false
      required:
        - id
        - category
        - label
        - amountCents
        - spentOn
      properties:
        id:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/ExpenseCategory'
        label:
          type: string
          minLength: 1
          maxLength: 200
        amountCents:
          type: integer
          minimum: 0
          maximum: 100000000
        spentOn:
          type: string
          format: date
    Teleconsultation:
      type: object
      additionalProperties: false
      required:
        - id
        - patientId
        - visitId
        - doctorName
        - videoUrl
        - consentedAt
        - outcome
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        visitId:
          type: string
          format: uuid
        doctorName:
          type: string
          minLength: 1
          maxLength: 200
        videoUrl:
          type: string
          minLength: 1
          maxLength: 500
          nullable: true
        consentedAt:
          type: string
          format: date-time
          nullable: true
        outcome:
          type: string
          maxLength: 2000
          nullable: true
    OptionalService:
      type: string
      enum:
        - teleconsultation
        - accounting
        - tour_optimizer
    ExpenseCategory:
      type: string
      enum:
        - vehicle
        - supplies
        - rent
        - insurance
        - contributions
        - software
        - training
        - other
    TicketType:
      type: string
      enum:
        - accounting
        - product
        - support
        - reader_exchange
    TicketStatus:
      type: string
      enum:
        - open
        - answered
        - closed
    ExchangeStatus:
      type: string
      enum:
        - requested
        - completed
        - cancelled
    NewTicket:
      type: object
      additionalProperties: false
      required:
        - id
        - type
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/TicketType'
        readerId:
          type: string
          format: uuid
          nullable: true
          description: The CardReader of a reader_exchange. Null if it never paired.
    Ticket:
      type: object
      required:
        - id
        - type
        - status
        - openedAt
        - updatedAt
        - dueBy
        - exchangeStatus
        - readerId
        - lastMessageId
        - readUntil
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/TicketType'
        status:
          $ref: '#/components/schemas/TicketStatus'
        openedAt:
          type: string
          format: date-time
          description: When the server received the ticket.
        updatedAt:
          type: string
          format: date-time
        dueBy:
          type: string
          format: date-time
          nullable: true
          description: For a reader_exchange, openedAt plus 24 hours.
        exchangeStatus:
          allOf:
            - $ref: '#/components/schemas/ExchangeStatus'
          nullable: true
        readerId:
          type: string
          format: uuid
          nullable: true
        lastMessageId:
          type: string
          format: uuid
          nullable: true
        readUntil:
          type: string
          format: date-time
          description: Replies sent after this time are unread by the nurse.
    TicketList:
      type: object
      required:
        - tickets
        - contacts
      properties:
        tickets:
          type: array
          items:
            $ref: '#/components/schemas/Ticket'
        contacts:
          $ref: '#/components/schemas/SupportContacts'
    SupportContacts:
      type: object
      required:
        - phone
        - email
        - socialLinks
      properties:
        phone:
          type: string
          nullable: true
        email:
          type: string
          nullable: true
        socialLinks:
          type: array
          items:
            $ref: '#/components/schemas/SocialLink'
    SocialLink:
      type: object
      required:
        - name
        - url
      properties:
        name:
          type: string
        url:
          $ref: '#/components/schemas/HttpsUrl'
    NewTicketMessage:
      type: object
      additionalProperties: false
      required:
        - id
        - text
      properties:
        id:
          type: string
          format: uuid
        text:
          $ref: '#/components/schemas/MessageText'
    MessageText:
      type: string
      minLength: 1
      maxLength: 2000
      pattern: \S
    TicketMessage:
      type: object
      required:
        - id
        - ticketId
        - fromAgent
        - agentName
        - text
        - sentAt
      properties:
        id:
          type: string
          format: uuid
        ticketId:
          type: string
          format: uuid
        fromAgent:
          type: boolean
        agentName:
          type: string
          nullable: true
        text:
          type: string
        sentAt:
          type: string
          format: date-time
          description: When the server received the message. Strictly increases within a ticket.
    TicketMessagePage:
      type: object
      required:
        - messages
        - hasMore
      properties:
        messages:
          type: array
          items:
            $ref: '#/components/schemas/TicketMessage'
        hasMore:
          type: boolean
    ReadReceipt:
      type: object
      additionalProperties: false
      required:
        - readUntil
      properties:
        readUntil:
          type: string
          format: date-time
          description: The sentAt of the last message read.
    HttpsUrl:
      type: string
      maxLength: 2000
      pattern: ^https://[A-Za-z0-9][!-~]*$
    SortKey:
      type: string
      pattern: ^[0-9]{13}_[0-9a-f-]{36}$
      description: Unique. Byte order is chronological order.
    ContentKind:
      type: string
      enum:
        - tip
        - news
        - wellbeing
        - webinar
        - tutorial
    ContentItem:
      type: object
      required:
        - id
        - kind
        - title
        - body
        - mediaUrl
        - startsAt
        - publishedAt
        - sortKey
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ContentKind'
        title:
          type: string
        body:
          type: string
          description: Plain text. A blank line separates paragraphs.
        mediaUrl:
          type: string
          nullable: true
        startsAt:
          type: string
          format: date-time
          nullable: true
          description: Set for a webinar.
        publishedAt:
          type: string
          format: date-time
        sortKey:
          $ref: '#/components/schemas/SortKey'
    ContentPage:
      type: object
      required:
        - items
        - hasMore
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ContentItem'
        hasMore:
          type: boolean
    QuestionStatus:
      type: string
      enum:
        - unanswered
        - answered
        - hidden
      description: Only an answered question is shown to other nurses.
    NewQuestion:
      type: object
      additionalProperties: false
      required:
        - id
        - text
      properties:
        id:
          type: string
          format: uuid
        text:
          $ref: '#/components/schemas/MessageText'
    Question:
      type: object
      required:
        - id
        - contentId
        - status
        - authorName
        - isOwn
        - text
        - askedAt
        - answer
        - agentName
        - sortKey
      properties:
        id:
          type: string
          format: uuid
        contentId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/QuestionStatus'
        authorName:
          type: string
          nullable: true
          description: The nurse's first name.
        isOwn:
          type: boolean
          description: True if the caller asked it.
        text:
          type: string
        askedAt:
          type: string
          format: date-time
        answer:
          type: string
          nullable: true
        agentName:
          type: string
          nullable: true
        sortKey:
          $ref: '#/components/schemas/SortKey'
    QuestionPage:
      type: object
      required:
        - items
        - hasMore
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Question'
        hasMore:
          type: boolean
    Ad:
      type: object
      required:
        - id
        - advertiser
        - description
        - targetUrl
        - imagePath
        - imageWidth
        - imageHeight
      properties:
        id:
          type: string
          format: uuid
        advertiser:
          type: string
        description:
          type: string
          description: The text of the image, for screen readers.
        targetUrl:
          $ref: '#/components/schemas/HttpsUrl'
        imagePath:
          type: string
          description: Relative to this server's base URL.
        imageWidth:
          type: integer
        imageHeight:
          type: integer
    AdList:
      type: object
      required:
        - ads
      properties:
        ads:
          type: array
          items:
            $ref: '#/components/schemas/Ad'
    AgentCredentials:
      type: object
      additionalProperties: false
      required:
        - email
        - password
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 200
    AgentGrant:
      type: object
      required:
        - token
        - expiresAt
      properties:
        token:
          type: string
        expiresAt:
          type: string
          format: date-time
    AgentTicket:
      type: object
      required:
        - ticket
        - nurse
        - readerSerial
        - sortKey
      properties:
        ticket:
          $ref: '#/components/schemas/Ticket'
        nurse:
          $ref: '#/components/schemas/TicketAuthor'
        readerSerial:
          type: string
          nullable: true
        sortKey:
          $ref: '#/components/schemas/SortKey'
    TicketAuthor:
      type: object
      required:
        - email
        - firstName
        - lastName
      properties:
        email:
          type: string
        firstName:
          type: string
          nullable: true
        lastName:
          type: string
          nullable: true
    AgentTicketPage:
      type: object
      required:
        - items
        - hasMore
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/AgentTicket'
        hasMore:
          type: boolean
    ContentDraft:
      type: object
      additionalProperties: false
      required:
        - kind
        - title
        - body
      properties:
        kind:
          $ref: '#/components/schemas/ContentKind'
        title:
          type: string
          minLength: 1
          maxLength: 120
          pattern: \S
        body:
          type: string
          minLength: 1
          maxLength: 20000
          pattern: \S
        mediaUrl:
          $ref: '#/components/schemas/HttpsUrl'
        startsAt:
          type: string
          format: date-time
          description: Required for a webinar, refused for other kinds.
        publishedAt:
          type: string
          format: date-time
          description: Defaults to the stored time, or to now. A future time schedules the item.
    QuestionAnswer:
      type: object
      additionalProperties: false
      required:
        - text
      properties:
        text:
          $ref: '#/components/schemas/MessageText'
    QuestionVisibility:
      type: object
      additionalProperties: false
      required:
        - isHidden
      properties:
        isHidden:
          type: boolean
    AdDraft:
      type: object
      additionalProperties: false
      required:
        - advertiser
        - description
        - targetUrl
        - image
      properties:
        advertiser:
          type: string
          minLength: 1
          maxLength: 60
          pattern: \S
        description:
          type: string
          minLength: 1
          maxLength: 200
          pattern: \S
        targetUrl:
          $ref: '#/components/schemas/HttpsUrl'
        image:
          type: string
          format: byte
          maxLength: 400000
          description: A PNG or JPEG in base64, up to 300 kB and 2400 pixels wide, 2 to 8 times as wide as high.
  parameters:
    TicketId:
      name: ticketId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    AfterMessageId:
      name: after
      in: query
      description: The id of the last message received. Absent or unknown, the page starts at the first message.
      schema:
        type: string
        format: uuid
    ContentId:
      name: contentId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    AdId:
      name: adId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    BeforeSortKey:
      name: before
      in: query
      description: The sortKey of the last item of the previous page.
      schema:
        $ref: '#/components/schemas/SortKey'
    QuestionId:
      name: questionId
      in: path
      required: true
      schema:
        type: string
        format: uuid
