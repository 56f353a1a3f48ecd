paths:
  /agent/login:
    post:
      operationId: logInAgent
      summary: Exchange an agent's e-mail and password for a token that lasts 12 hours.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AgentCredentials' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AgentGrant' }
        default: { $ref: '#/components/responses/Failure' }
  /agent/tickets:
    get:
      operationId: listAgentTickets
      summary: A page of all nurses' tickets, most recently opened first.
      security: [{ agentToken: [] }]
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/TicketStatus' } }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/TicketType' } }
        - { name: overdue, in: query, description: 'True keeps the exchanges still requested after their dueBy.', schema: { type: boolean } }
        - $ref: '#/components/parameters/BeforeSortKey'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AgentTicketPage' }
        default: { $ref: '#/components/responses/Failure' }
  /agent/tickets/{ticketId}/messages:
    get:
      operationId: listAgentTicketMessages
      summary: A page of a ticket's messages, oldest first.
      security: [{ agentToken: [] }]
      parameters:
        - $ref: '#/components/parameters/TicketId'
        - $ref: '#/components/parameters/AfterMessageId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketMessagePage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: answerTicket
      summary: Reply to the nurse. A repeated id returns the stored message.
      security: [{ agentToken: [] }]
      parameters:
        - $ref: '#/components/parameters/TicketId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewTicketMessage' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketMessage' }
        default: { $ref: '#/components/responses/Failure' }
  /agent/tickets/{ticketId}/close:
    post:
      operationId: closeTicket
      summary: Close a ticket. Refused with 409 while its exchange is requested.
      security: [{ agentToken: [] }]
      parameters:
        - $ref: '#/components/parameters/TicketId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Failure' }
  /agent/tickets/{ticketId}/complete-exchange:
    post:
      operationId: completeExchange
      summary: Mark the reader replaced and close the ticket.
      security: [{ agentToken: [] }]
      parameters:
        - $ref: '#/components/parameters/TicketId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Failure' }
  /agent/tickets/{ticketId}/cancel-exchange:
    post:
      operationId: cancelExchange
      summary: Return the reader to paired and close the ticket.
      security: [{ agentToken: [] }]
      parameters:
        - $ref: '#/components/parameters/TicketId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Failure' }
  /agent/content:
    get:
      operationId: listAgentContent
      summary: A page of published and scheduled content, newest first.
      security: [{ agentToken: [] }]
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/ContentKind' } }
        - $ref: '#/components/parameters/BeforeSortKey'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContentPage' }
        default: { $ref: '#/components/responses/Failure' }
  /agent/content/{contentId}:
    put:
      operationId: publishContent
      summary: Publish an item under an id chosen by the caller, or correct it.
      security: [{ agentToken: [] }]
      x-max-body-bytes: 262144
      parameters:
        - $ref: '#/components/parameters/ContentId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContentDraft' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContentItem' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: withdrawContent
      summary: Withdraw an item. Publishing it again restores its discussion.
      security: [{ agentToken: [] }]
      parameters:
        - $ref: '#/components/parameters/ContentId'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /agent/questions:
    get:
      operationId: listAgentQuestions
      summary: A page of the questions of all discussions, newest first.
      security: [{ agentToken: [] }]
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/QuestionStatus' } }
        - $ref: '#/components/parameters/BeforeSortKey'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionPage' }
        default: { $ref: '#/components/responses/Failure' }
  /agent/questions/{questionId}/answer:
    put:
      operationId: answerQuestion
      summary: Answer a question, which shows it to all nurses unless it is hidden.
      security: [{ agentToken: [] }]
      parameters:
        - $ref: '#/components/parameters/QuestionId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuestionAnswer' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Question' }
        default: { $ref: '#/components/responses/Failure' }
  /agent/questions/{questionId}/visibility:
    put:
      operationId: moderateQuestion
      summary: Hide a question from everyone but its author, or undo that.
      security: [{ agentToken: [] }]
      parameters:
        - $ref: '#/components/parameters/QuestionId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuestionVisibility' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Question' }
        default: { $ref: '#/components/responses/Failure' }
  /agent/ads:
    post:
      operationId: publishAd
      summary: Publish a banner. At most 20 run at once.
      security: [{ agentToken: [] }]
      x-max-body-bytes: 524288
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AdDraft' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ad' }
        default: { $ref: '#/components/responses/Failure' }
  /agent/ads/{adId}:
    delete:
      operationId: withdrawAd
      summary: Withdraw a banner.
      security: [{ agentToken: [] }]
      parameters:
        - $ref: '#/components/parameters/AdId'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /agent/tariffs:
    post:
      operationId: publishTariff
      summary: Publish a tariff version.
      security: [{ agentToken: [] }]
      x-max-body-bytes: 1048576
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TariffTable' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    agentToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    QuestionId: { name: questionId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    AgentCredentials:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 1, maxLength: 200 }
    AgentGrant:
      type: object
      required: [token, expiresAt]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
    AgentTicket:
      type: object
      required: [ticket, nurse, readerSerial, sortKey]
      properties:
        ticket: { $ref: '#/components/schemas/Ticket' }
        nurse: { $ref: '#/components/schemas/TicketAuthor' }
        readerSerial: { type: string, nullable: true }
        sortKey: { $ref: '#/components/schemas/SortKey' }
    TicketAuthor:
      type: object
      required: [email, firstName, lastName]
      properties:
        email: { type: string }
        firstName: { type: string, nullable: true }
        lastName: { type: string, nullable: true }
    AgentTicketPage:
      type: object
      required: [items, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AgentTicket' } }
        hasMore: { type: boolean }
    ContentDraft:
      type: object
      additionalProperties: false
      required: [kind, title, body]
      properties:
        kind: { $ref: '#/components/schemas/ContentKind' }
        title: { type: string, minLength: 1, maxLength: 120, pattern: '\S' }
        body: { type: string, minLength: 1, maxLength: 20000, pattern: '\S' }
        mediaUrl: { $ref: '#/components/schemas/HttpsUrl' }
        startsAt: { type: string, format: date-time, description: 'Required for a webinar, refused for other kinds.' }
        publishedAt: { type: string, format: date-time, description: 'Defaults to the stored time, or to now. A future time schedules the item.' }
    QuestionAnswer:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { $ref: '#/components/schemas/MessageText' }
    QuestionVisibility:
      type: object
      additionalProperties: false
      required: [isHidden]
      properties:
        isHidden: { type: boolean }
    AdDraft:
      type: object
      additionalProperties: false
      required: [advertiser, description, targetUrl, image]
      properties:
        advertiser: { type: string, minLength: 1, maxLength: 60, pattern: '\S' }
        description: { type: string, minLength: 1, maxLength: 200, pattern: '\S' }
        targetUrl: { $ref: '#/components/schemas/HttpsUrl' }
        image:
          {
            type: string,
            format: byte,
            maxLength: 400000,
            description: 'A PNG or JPEG in base64, up to 300 kB and 2400 pixels wide, 2 to 8 times as wide as high.',
          }
