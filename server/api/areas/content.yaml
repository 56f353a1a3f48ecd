paths:
  /content:
    get:
      operationId: listContent
      summary: A page of published content, newest first.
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
  /content/{contentId}:
    get:
      operationId: getContent
      summary: One published item.
      parameters:
        - $ref: '#/components/parameters/ContentId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContentItem' }
        default: { $ref: '#/components/responses/Failure' }
  /content/{contentId}/questions:
    get:
      operationId: listQuestions
      summary: A page of a discussion, newest first. It holds the answered questions and the caller's own.
      parameters:
        - $ref: '#/components/parameters/ContentId'
        - $ref: '#/components/parameters/BeforeSortKey'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: askQuestion
      summary: Ask about a webinar or tutorial. A repeated id returns the stored question.
      parameters:
        - $ref: '#/components/parameters/ContentId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewQuestion' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Question' }
        default: { $ref: '#/components/responses/Failure' }
  /ads:
    get:
      operationId: listAds
      summary: The current banners. They are the same for everyone, so the caller is not identified.
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdList' }
        default: { $ref: '#/components/responses/Failure' }
  /ads/{adId}/image:
    get:
      operationId: getAdImage
      summary: A banner's PNG or JPEG image, which never changes.
      security: []
      parameters:
        - $ref: '#/components/parameters/AdId'
      responses:
        '200':
          description: Success.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    ContentId: { name: contentId, in: path, required: true, schema: { type: string, format: uuid } }
    AdId: { name: adId, in: path, required: true, schema: { type: string, format: uuid } }
    BeforeSortKey:
      { name: before, in: query, description: 'The sortKey of the last item of the previous page.', schema: { $ref: '#/components/schemas/SortKey' } }
  schemas:
    HttpsUrl: { type: string, maxLength: 2000, pattern: '^https://[A-Za-z0-9][!-~]*$' }
    SortKey: { type: string, pattern: '^[0-9]{13}_[0-9a-f-]{36}$', description: 'Unique. Byte order is chronological order.' }
    ContentKind: { type: string, enum: [tip, news, wellbeing, webinar, tutorial] }
    ContentItem:
      type: object
      required: [id, kind, title, body, mediaUrl, startsAt, publishedAt, sortKey]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ContentKind' }
        title: { type: string }
        body: { type: string, description: 'Plain text. A blank line separates paragraphs.' }
        mediaUrl: { type: string, nullable: true }
        startsAt: { type: string, format: date-time, nullable: true, description: 'Set for a webinar.' }
        publishedAt: { type: string, format: date-time }
        sortKey: { $ref: '#/components/schemas/SortKey' }
    ContentPage:
      type: object
      required: [items, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ContentItem' } }
        hasMore: { type: boolean }
    QuestionStatus: { type: string, enum: [unanswered, answered, hidden], description: 'Only an answered question is shown to other nurses.' }
    NewQuestion:
      type: object
      additionalProperties: false
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text: { $ref: '#/components/schemas/MessageText' }
    Question:
      type: object
      required: [id, contentId, status, authorName, isOwn, text, askedAt, answer, agentName, sortKey]
      properties:
        id: { type: string, format: uuid }
        contentId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/QuestionStatus' }
        authorName: { type: string, nullable: true, description: "The nurse's first name." }
        isOwn: { type: boolean, description: 'True if the caller asked it.' }
        text: { type: string }
        askedAt: { type: string, format: date-time }
        answer: { type: string, nullable: true }
        agentName: { type: string, nullable: true }
        sortKey: { $ref: '#/components/schemas/SortKey' }
    QuestionPage:
      type: object
      required: [items, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Question' } }
        hasMore: { type: boolean }
    Ad:
      type: object
      required: [id, advertiser, description, targetUrl, imagePath, imageWidth, imageHeight]
      properties:
        id: { type: string, format: uuid }
        advertiser: { type: string }
        description: { type: string, description: 'The text of the image, for screen readers.' }
        targetUrl: { $ref: '#/components/schemas/HttpsUrl' }
        imagePath: { type: string, description: "Relative to this server's base URL." }
        imageWidth: { type: integer }
        imageHeight: { type: integer }
    AdList:
      type: object
      required: [ads]
      properties:
        ads: { type: array, items: { $ref: '#/components/schemas/Ad' } }
