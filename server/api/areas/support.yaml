paths:
  /tickets:
    get:
      operationId: listTickets
      summary: The nurse's 200 most recently active tickets, and the support team's contacts.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: openTicket
      summary: Open a ticket.
      description: A repeated id returns the stored ticket. While an exchange is requested, another reader_exchange returns that ticket, whose id differs from the one sent.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewTicket' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Failure' }
  /tickets/{ticketId}/messages:
    get:
      operationId: listTicketMessages
      summary: A page of a ticket's messages, oldest first.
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
      operationId: sendTicketMessage
      summary: Add a message, which reopens the ticket. A repeated id returns the stored message.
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
            schema: { $ref: '#/components/schemas/ReadReceipt' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    TicketId: { name: ticketId, in: path, required: true, schema: { type: string, format: uuid } }
    AfterMessageId:
      {
        name: after,
        in: query,
        description: 'The id of the last message received. Absent or unknown, the page starts at the first message.',
        schema: { type: string, format: uuid },
      }
  schemas:
    TicketType: { type: string, enum: [accounting, product, support, reader_exchange] }
    TicketStatus: { type: string, enum: [open, answered, closed] }
    ExchangeStatus: { type: string, enum: [requested, completed, cancelled] }
    NewTicket:
      type: object
      additionalProperties: false
      required: [id, type]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/TicketType' }
        readerId: { type: string, format: uuid, nullable: true, description: 'The CardReader of a reader_exchange. Null if it never paired.' }
    Ticket:
      type: object
      required: [id, type, status, openedAt, updatedAt, dueBy, exchangeStatus, readerId, lastMessageId, readUntil]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/TicketType' }
        status: { $ref: '#/components/schemas/TicketStatus' }
        openedAt: { type: string, format: date-time, description: 'When the server received the ticket.' }
        updatedAt: { type: string, format: date-time }
        dueBy: { type: string, format: date-time, nullable: true, description: 'For a reader_exchange, openedAt plus 24 hours.' }
        exchangeStatus: { allOf: [{ $ref: '#/components/schemas/ExchangeStatus' }], nullable: true }
        readerId: { type: string, format: uuid, nullable: true }
        lastMessageId: { type: string, format: uuid, nullable: true }
        readUntil: { type: string, format: date-time, description: 'Replies sent after this time are unread by the nurse.' }
    TicketList:
      type: object
      required: [tickets, contacts]
      properties:
        tickets: { type: array, items: { $ref: '#/components/schemas/Ticket' } }
        contacts: { $ref: '#/components/schemas/SupportContacts' }
    SupportContacts:
      type: object
      required: [phone, email, socialLinks]
      properties:
        phone: { type: string, nullable: true }
        email: { type: string, nullable: true }
        socialLinks: { type: array, items: { $ref: '#/components/schemas/SocialLink' } }
    SocialLink:
      type: object
      required: [name, url]
      properties:
        name: { type: string }
        url: { $ref: '#/components/schemas/HttpsUrl' }
    NewTicketMessage:
      type: object
      additionalProperties: false
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text: { $ref: '#/components/schemas/MessageText' }
    MessageText: { type: string, minLength: 1, maxLength: 2000, pattern: '\S' }
    TicketMessage:
      type: object
      required: [id, ticketId, fromAgent, agentName, text, sentAt]
      properties:
        id: { type: string, format: uuid }
        ticketId: { type: string, format: uuid }
        fromAgent: { type: boolean }
        agentName: { type: string, nullable: true }
        text: { type: string }
        sentAt: { type: string, format: date-time, description: 'When the server received the message. Strictly increases within a ticket.' }
    TicketMessagePage:
      type: object
      required: [messages, hasMore]
      properties:
        messages: { type: array, items: { $ref: '#/components/schemas/TicketMessage' } }
        hasMore: { type: boolean }
    ReadReceipt:
      type: object
      additionalProperties: false
      required: [readUntil]
      properties:
        readUntil: { type: string, format: date-time, description: 'The sentAt of the last message read.' }
