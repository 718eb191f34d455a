components:
  schemas:
    PushCategory:
      type: string
      enum: [alert, message]
    PushMessage:
      type: object
      description: Payload of the socket event push:new.
      required: [id, category, title, body, link]
      properties:
        id: { type: string, description: A message replaces the notification with the same id. }
        category: { $ref: '#/components/schemas/PushCategory' }
        title: { type: string }
        body: { type: string }
        link: { type: string, description: 'The fulmara:// link that a tap opens.' }
