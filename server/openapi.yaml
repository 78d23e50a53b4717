openapi: 3.0.3
info:
  title: Rollcue API
  version: 1.0.0
  description: |
    E-mail sign-in for the Rollcue app. Request bodies are JSON of at most 4 KB.
    Every response has an `X-Request-Id` header, and every error has the `Error` body.

paths:
  /auth/request:
    post:
      operationId: requestCode
      summary: Send a one-time code
      description: |
        Mails a 6-digit code that is valid for 10 minutes and replaces the address's earlier code.
        The response does not depend on whether the address has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeRequest"
      responses:
        "204":
          description: The mail server accepted the message.
          headers:
            Retry-After:
              description: Seconds until a resend is allowed.
              required: true
              schema:
                type: integer
                minimum: 1
        "400":
          $ref: "#/components/responses/BadRequest"
        "413":
          $ref: "#/components/responses/PayloadTooLarge"
        "429":
          $ref: "#/components/responses/TooManyRequests"
        "500":
          $ref: "#/components/responses/InternalError"
        "503":
          $ref: "#/components/responses/Unavailable"

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a code for a session
      description: Consumes the code. The first successful verification of an address creates its owner.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeVerification"
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        "400":
          $ref: "#/components/responses/BadRequest"
        "401":
          $ref: "#/components/responses/Unauthorized"
        "413":
          $ref: "#/components/responses/PayloadTooLarge"
        "429":
          $ref: "#/components/responses/TooManyRequests"
        "500":
          $ref: "#/components/responses/InternalError"
        "503":
          $ref: "#/components/responses/Unavailable"

  /auth/signout:
    post:
      operationId: signOut
      summary: End the session
      security:
        - bearerAuth: []
      responses:
        "204":
          description: The token is no longer valid.
        "401":
          $ref: "#/components/responses/Unauthorized"
        "413":
          $ref: "#/components/responses/PayloadTooLarge"
        "429":
          $ref: "#/components/responses/TooManyRequests"
        "500":
          $ref: "#/components/responses/InternalError"
        "503":
          $ref: "#/components/responses/Unavailable"

  /auth/account:
    delete:
      operationId: deleteAccount
      summary: Delete the owner with all codes and sessions
      security:
        - bearerAuth: []
      responses:
        "204":
          description: The account is deleted.
        "401":
          $ref: "#/components/responses/Unauthorized"
        "413":
          $ref: "#/components/responses/PayloadTooLarge"
        "429":
          $ref: "#/components/responses/TooManyRequests"
        "500":
          $ref: "#/components/responses/InternalError"
        "503":
          $ref: "#/components/responses/Unavailable"

  /healthz:
    get:
      operationId: getHealth
      summary: Check that the server reaches its database
      security: []
      responses:
        "200":
          description: The database answers.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        "503":
          $ref: "#/components/responses/Unavailable"

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

  responses:
    BadRequest:
      description: "`invalid_request` for a malformed body or code, `invalid_email` for a malformed address."
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
    Unauthorized:
      description: "`invalid_code` for a wrong, expired or used code, `invalid_token` for a missing or ended session."
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
    PayloadTooLarge:
      description: "`payload_too_large`: the body exceeds 4 KB."
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
    TooManyRequests:
      description: "`rate_limited`: a limit of the address or the client IP was reached."
      headers:
        Retry-After:
          description: Seconds until the limit allows the request.
          required: true
          schema:
            type: integer
            minimum: 1
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
    InternalError:
      description: "`internal_error`: an unexpected failure."
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
    Unavailable:
      description: "`mail_failed` if the message could not be sent, `unavailable` under overload or without the database."
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"

  schemas:
    CodeRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          description: One ASCII address without a display name. Case and surrounding spaces are ignored.
          example: ada@example.com
        language:
          type: string
          description: BCP 47 tag. The mail is in en, es, pt-BR, fr or de; any other value selects English.
          example: pt-BR

    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email:
          type: string
          example: ada@example.com
        code:
          type: string
          pattern: "^[0-9]{6}$"
          example: "042917"

    Owner:
      type: object
      required: [id, email, createdAt]
      properties:
        id:
          type: string
        email:
          type: string
          description: The normalized (lower-case) address.
        createdAt:
          type: string
          format: date-time

    Session:
      type: object
      required: [token, owner]
      properties:
        token:
          type: string
          description: Bearer token, valid for 180 days or until sign-out.
        owner:
          $ref: "#/components/schemas/Owner"

    Health:
      type: object
      required: [status]
      properties:
        status:
          type: string
          enum: [ok]

    Error:
      type: object
      required: [code, message, requestId]
      properties:
        code:
          type: string
          enum:
            - invalid_request
            - invalid_email
            - invalid_code
            - invalid_token
            - not_found
            - method_not_allowed
            - payload_too_large
            - rate_limited
            - mail_failed
            - unavailable
            - internal_error
        message:
          type: string
          description: English text for developers. Clients choose their own text by `code`.
        requestId:
          type: string
          description: Equals the `X-Request-Id` header and the `request_id` of the server's log.
