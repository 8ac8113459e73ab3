openapi: 3.0.3
info:
  title: Cửa Chuẩn API
  version: 1.0.0
  description: Lengths are integer millimetres and amounts are integer VND.
paths:
  /account:
    get:
      operationId: accountRetrieve
      tags:
      - account
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: accountDestroy
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletion'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /account/deletion:
    get:
      operationId: accountDeletionRetrieve
      tags:
      - account
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionSummary'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/login:
    post:
      operationId: authLoginCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignIn'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthSession'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/logout:
    post:
      operationId: authLogoutCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshToken'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/password:
    post:
      operationId: authPasswordCreate
      description: Revokes every earlier session, the caller's included.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChange'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthSession'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/refresh:
    post:
      operationId: authRefreshCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshToken'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/reset:
    post:
      operationId: authResetCreate
      description: Mails a reset code. The reply is the same for an email without
        an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MailRecipient'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/reset/confirm:
    post:
      operationId: authResetConfirmCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordReset'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthSession'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/signup:
    post:
      operationId: authSignupCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUp'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthSession'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/accessories:
    get:
      operationId: catalogAccessoriesRetrieve
      tags:
      - catalog
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessoryList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: catalogAccessoriesUpdate
      description: Writes the listed records, all or none, and leaves the others alone.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      tags:
      - catalog
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccessoryEditBatch'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessoryEditReply'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/accessories/{id}:
    delete:
      operationId: catalogAccessoriesDestroy
      description: Deletes the record, which can be restored for 30 days.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/accessories/{id}/restore:
    post:
      operationId: catalogAccessoriesRestoreCreate
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/accessory-sets:
    get:
      operationId: catalogAccessorySetsRetrieve
      tags:
      - catalog
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessorySetList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: catalogAccessorySetsUpdate
      description: Writes the listed records, all or none, and leaves the others alone.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      tags:
      - catalog
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccessorySetEditBatch'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessorySetEditReply'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/accessory-sets/{id}:
    delete:
      operationId: catalogAccessorySetsDestroy
      description: Deletes the record, which can be restored for 30 days.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/accessory-sets/{id}/restore:
    post:
      operationId: catalogAccessorySetsRestoreCreate
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/glass-types:
    get:
      operationId: catalogGlassTypesRetrieve
      tags:
      - catalog
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GlassTypeList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: catalogGlassTypesUpdate
      description: Writes the listed records, all or none, and leaves the others alone.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      tags:
      - catalog
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GlassTypeEditBatch'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GlassTypeEditReply'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/glass-types/{id}:
    delete:
      operationId: catalogGlassTypesDestroy
      description: Deletes the record, which can be restored for 30 days.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/glass-types/{id}/restore:
    post:
      operationId: catalogGlassTypesRestoreCreate
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/profiles:
    get:
      operationId: catalogProfilesRetrieve
      tags:
      - catalog
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: catalogProfilesUpdate
      description: Writes the listed records, all or none, and leaves the others alone.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      tags:
      - catalog
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileEditBatch'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileEditReply'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/profiles/{id}:
    delete:
      operationId: catalogProfilesDestroy
      description: Deletes the record, which can be restored for 30 days.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/profiles/{id}/restore:
    post:
      operationId: catalogProfilesRestoreCreate
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/systems:
    get:
      operationId: catalogSystemsRetrieve
      tags:
      - catalog
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileSystemList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: catalogSystemsUpdate
      description: Writes the listed records, all or none, and leaves the others alone.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      tags:
      - catalog
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileSystemEditBatch'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileSystemEditReply'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/systems/{id}:
    delete:
      operationId: catalogSystemsDestroy
      description: Deletes the record, which can be restored for 30 days.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/systems/{id}/restore:
    post:
      operationId: catalogSystemsRestoreCreate
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /health:
    get:
      operationId: healthRetrieve
      description: Answers 200 while PostgreSQL does. Reads and writes do not need
        Redis.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /library/imports:
    post:
      operationId: libraryImportsCreate
      description: Copies a library system or a shared file into the workshop, in
        one transaction.
      tags:
      - library
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SystemImport'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SystemImportReply'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /library/previews:
    post:
      operationId: libraryPreviewsCreate
      description: Validates a shared file, and stores nothing.
      tags:
      - library
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SystemFile'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /library/systems:
    get:
      operationId: librarySystemsList
      parameters:
      - in: query
        name: language
        schema:
          enum:
          - vi
          - en
          type: string
          x-spec-enum-id: 83ee3d94e0db5030
          default: vi
          minLength: 1
      tags:
      - library
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibrarySystemList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /library/systems/{key}:
    get:
      operationId: librarySystemsRetrieve
      description: Expands a library system into a file without prices.
      parameters:
      - in: path
        name: key
        schema:
          type: string
        required: true
      - in: query
        name: language
        schema:
          enum:
          - vi
          - en
          type: string
          x-spec-enum-id: 83ee3d94e0db5030
          default: vi
          minLength: 1
      tags:
      - library
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibrarySystem'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /models:
    get:
      operationId: modelsRetrieve
      tags:
      - models
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoorModelList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: modelsUpdate
      description: Writes the listed records, all or none, and leaves the others alone.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      tags:
      - models
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DoorModelEditBatch'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoorModelEditReply'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /models/{id}:
    delete:
      operationId: modelsDestroy
      description: Deletes the record, which can be restored for 30 days.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - models
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /models/{id}/restore:
    post:
      operationId: modelsRestoreCreate
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - models
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects:
    get:
      operationId: projectsRetrieve
      tags:
      - projects
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: projectsUpdate
      description: Writes the listed records, all or none, and leaves the others alone.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProjectEditBatch'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectEditReply'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects/{id}:
    delete:
      operationId: projectsDestroy
      description: Deletes the record, which can be restored for 30 days.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects/{id}/restore:
    post:
      operationId: projectsRestoreCreate
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects/{projectId}/cut-marks:
    put:
      operationId: projectsCutMarksUpdate
      description: Marks or unmarks bars. For one bar, the later action wins.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CutMarkInputBatch'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CutMarkList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects/{projectId}/cutplan:
    post:
      operationId: projectsCutplanCreate
      description: Adds plans. An id that is already stored changes nothing.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CutPlanInputBatch'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CutPlanList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects/{projectId}/door-prices:
    put:
      operationId: projectsDoorPricesUpdate
      description: Stores cost and price alone, for each door whose `computedAt` equals
        the sent one.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DoorPriceBatch'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoorList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects/{projectId}/door-results:
    put:
      operationId: projectsDoorResultsUpdate
      description: Stores results alone, for each door whose calculation inputs equal
        the sent ones.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DoorInputBatch'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoorList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects/{projectId}/doors:
    get:
      operationId: projectsDoorsRetrieve
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoorList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: projectsDoorsUpdate
      description: Writes the listed records, all or none, and leaves the others alone.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DoorEditBatch'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoorEditReply'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects/{projectId}/doors/{id}:
    delete:
      operationId: projectsDoorsDestroy
      description: Deletes the record, which can be restored for 30 days.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects/{projectId}/doors/{id}/restore:
    post:
      operationId: projectsDoorsRestoreCreate
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Revision'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects/{projectId}/quote-revisions:
    post:
      operationId: projectsQuoteRevisionsCreate
      description: Adds exported quotes, and moves a draft project to quoted.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuoteRevisionInputBatch'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuoteRevisionList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sync:
    get:
      operationId: syncRetrieve
      description: Returns the records and tombstones that changed after `sinceRevision`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: The previous page's `nextCursor`.
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
        description: Only this project's contents.
      - in: query
        name: scope
        schema:
          enum:
          - all
          - index
          type: string
          x-spec-enum-id: 591d5d74cef3d6b5
          default: all
          minLength: 1
        description: '`index` leaves out the contents of projects.'
      - in: query
        name: sinceRevision
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          default: 0
      tags:
      - sync
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /uploads:
    post:
      operationId: uploadsCreate
      description: Stores a downscaled copy of an image.
      tags:
      - uploads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UploadInput'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /uploads/{id}:
    get:
      operationId: uploadsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadContent'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workshop/export:
    get:
      operationId: workshopExportRetrieve
      description: Returns every record, member and image of the workshop as one file.
      tags:
      - workshop
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkshopExport'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workshop/invitations:
    post:
      operationId: workshopInvitationsCreate
      description: Mails the invite code. Owner only.
      tags:
      - workshop
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MailRecipient'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workshop/invite-code:
    post:
      operationId: workshopInviteCodeCreate
      description: Replaces the invite code. Owner only.
      tags:
      - workshop
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workshop/leave:
    post:
      operationId: workshopLeaveCreate
      tags:
      - workshop
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workshop/members/{id}:
    delete:
      operationId: workshopMembersDestroy
      description: Removes a member and replaces the invite code. Owner only.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workshop
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workshop/ownership:
    post:
      operationId: workshopOwnershipCreate
      description: Makes a member the owner, and the caller a member. Owner only.
      tags:
      - workshop
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OwnershipTransfer'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workshop/settings:
    get:
      operationId: workshopSettingsRetrieve
      tags:
      - workshop
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkshopList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: workshopSettingsUpdate
      description: Writes the listed records, all or none, and leaves the others alone.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Edits from one device never conflict with each other.
      - in: header
        name: X-Edited-At
        schema:
          type: string
        description: When the user made the edit, by the device's clock (ISO 8601).
      - in: header
        name: X-Mutation-Id
        schema:
          type: string
        description: A UUID. A replay changes nothing and gets the first reply.
      - in: header
        name: X-Sent-At
        schema:
          type: string
        description: When this attempt was sent, by the same clock (ISO 8601).
      - in: header
        name: X-Workshop-Id
        schema:
          type: string
        description: The request is refused with 403 if the user is in another workshop.
      tags:
      - workshop
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkshopEditBatch'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkshopEditReply'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workshop/team:
    get:
      operationId: workshopTeamRetrieve
      tags:
      - workshop
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workshops:
    post:
      operationId: workshopsCreate
      tags:
      - workshops
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkshopCreation'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workshops/join:
    post:
      operationId: workshopsJoinCreate
      tags:
      - workshops
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCode'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    AccessToken:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    Accessory:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        unit:
          type: string
          maxLength: 200
        unitPrice:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
        active:
          type: boolean
        workshopId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: 0 on a device until the server has stored the record.
      required:
      - active
      - id
      - name
      - revision
      - unit
      - unitPrice
      - updatedAt
      - workshopId
    AccessoryConflict:
      type: object
      properties:
        id:
          type: string
          format: uuid
        winner:
          enum:
          - sent
          - stored
          type: string
          x-spec-enum-id: e337bb399e37a107
        sent:
          $ref: '#/components/schemas/AccessoryInput'
        stored:
          allOf:
          - $ref: '#/components/schemas/Accessory'
          description: The version before this write.
      required:
      - id
      - sent
      - stored
      - winner
    AccessoryEdit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        unit:
          type: string
          maxLength: 200
        unitPrice:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
        active:
          type: boolean
        baseRevision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
          description: The record's revision when its form opened; null if new.
      required:
      - active
      - baseRevision
      - id
      - name
      - unit
      - unitPrice
    AccessoryEditBatch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/AccessoryEdit'
      required:
      - records
    AccessoryEditReply:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/Accessory'
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/AccessoryConflict'
      required:
      - conflicts
      - records
      - revision
    AccessoryInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        unit:
          type: string
          maxLength: 200
        unitPrice:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
        active:
          type: boolean
      required:
      - active
      - id
      - name
      - unit
      - unitPrice
    AccessoryList:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/Accessory'
      required:
      - records
      - revision
    AccessorySet:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        items:
          type: array
          items:
            $ref: '#/components/schemas/AccessorySetItem'
        active:
          type: boolean
        workshopId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: 0 on a device until the server has stored the record.
      required:
      - active
      - id
      - items
      - name
      - revision
      - updatedAt
      - workshopId
    AccessorySetConflict:
      type: object
      properties:
        id:
          type: string
          format: uuid
        winner:
          enum:
          - sent
          - stored
          type: string
          x-spec-enum-id: e337bb399e37a107
        sent:
          $ref: '#/components/schemas/AccessorySetInput'
        stored:
          allOf:
          - $ref: '#/components/schemas/AccessorySet'
          description: The version before this write.
      required:
      - id
      - sent
      - stored
      - winner
    AccessorySetEdit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        items:
          type: array
          items:
            $ref: '#/components/schemas/AccessorySetItem'
        active:
          type: boolean
        baseRevision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
          description: The record's revision when its form opened; null if new.
      required:
      - active
      - baseRevision
      - id
      - items
      - name
    AccessorySetEditBatch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/AccessorySetEdit'
      required:
      - records
    AccessorySetEditReply:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/AccessorySet'
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/AccessorySetConflict'
      required:
      - conflicts
      - records
      - revision
    AccessorySetInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        items:
          type: array
          items:
            $ref: '#/components/schemas/AccessorySetItem'
        active:
          type: boolean
      required:
      - active
      - id
      - items
      - name
    AccessorySetItem:
      type: object
      properties:
        accessoryId:
          type: string
          format: uuid
        quantity:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
          exclusiveMaximum: true
      required:
      - accessoryId
      - quantity
    AccessorySetList:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/AccessorySet'
      required:
      - records
      - revision
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
          maxLength: 254
        membership:
          allOf:
          - $ref: '#/components/schemas/Membership'
          nullable: true
      required:
      - email
      - id
      - membership
    AccountDeletion:
      type: object
      properties:
        password:
          type: string
          maxLength: 1024
        confirmWorkshopDeletion:
          type: boolean
      required:
      - confirmWorkshopDeletion
      - password
    AuthSession:
      type: object
      properties:
        token:
          type: string
        refreshToken:
          type: string
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - refreshToken
      - token
    BarPattern:
      type: object
      description: '`barCount` identical bars with consecutive zero-based indexes.'
      properties:
        firstBarIndex:
          type: integer
          maximum: 2147483647
          minimum: 0
        barCount:
          type: integer
          maximum: 2147483647
          minimum: 1
        pieces:
          type: array
          items:
            $ref: '#/components/schemas/PlannedPiece'
        offcutMm:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - barCount
      - firstBarIndex
      - offcutMm
      - pieces
    CatalogSnapshot:
      type: object
      description: The catalog and workshop values that a door's result came from.
      properties:
        modelName:
          type: string
          maxLength: 200
        systemName:
          type: string
          maxLength: 200
        accessorySetName:
          type: string
          nullable: true
          maxLength: 200
        accessorySetItems:
          type: array
          items:
            $ref: '#/components/schemas/AccessorySetItem'
        formulaDigest:
          type: string
          description: A digest of the model's formulas and of the constants that
            they use.
          maxLength: 200
        keptFormulaDigest:
          type: string
          nullable: true
          description: The newer `formulaDigest` against which the owner chose to
            keep these lengths.
          maxLength: 200
        profiles:
          type: array
          items:
            $ref: '#/components/schemas/ProfileSnapshot'
        glassTypes:
          type: array
          items:
            $ref: '#/components/schemas/GlassTypeSnapshot'
        colorSurchargePct:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        labourPerM2:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
        wastePct:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        kerfMm:
          type: integer
          maximum: 50
          minimum: 0
        endTrimMm:
          type: integer
          maximum: 500
          minimum: 0
      required:
      - accessorySetItems
      - accessorySetName
      - colorSurchargePct
      - endTrimMm
      - formulaDigest
      - glassTypes
      - keptFormulaDigest
      - kerfMm
      - labourPerM2
      - modelName
      - profiles
      - systemName
      - wastePct
    ConstantCalibration:
      type: object
      properties:
        measurementLabel:
          type: string
          description: What the owner measures on the sample door.
          maxLength: 200
        measurementExpr:
          type: string
          description: That length, from the model's names and the current constants.
          maxLength: 500
        valueExpr:
          type: string
          description: The constant's value, from the model's names and `measured`.
          maxLength: 500
        minValue:
          type: number
          format: double
          maximum: 1000000000
          minimum: -1000000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          description: A smaller constant is impossible.
        maxValue:
          type: number
          format: double
          maximum: 1000000000
          minimum: -1000000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          description: A larger constant is impossible.
      required:
      - maxValue
      - measurementExpr
      - measurementLabel
      - minValue
      - valueExpr
    CutMark:
      type: object
      properties:
        planId:
          type: string
          format: uuid
        barIndex:
          type: integer
          maximum: 2147483647
          minimum: 0
        isCut:
          type: boolean
        workshopId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: 0 on a device until the server has stored the record.
        id:
          type: string
          description: '`<planId>:<barIndex>`.'
        projectId:
          type: string
          format: uuid
      required:
      - barIndex
      - id
      - isCut
      - planId
      - projectId
      - revision
      - updatedAt
      - workshopId
    CutMarkInput:
      type: object
      properties:
        planId:
          type: string
          format: uuid
        barIndex:
          type: integer
          maximum: 2147483647
          minimum: 0
        isCut:
          type: boolean
      required:
      - barIndex
      - isCut
      - planId
    CutMarkInputBatch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/CutMarkInput'
      required:
      - records
    CutMarkList:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/CutMark'
      required:
      - records
      - revision
    CutPart:
      type: object
      properties:
        partName:
          type: string
          maxLength: 200
        lengthMm:
          type: integer
          maximum: 2147483647
          minimum: 1
        startAngle:
          enum:
          - 45
          - 90
          type: integer
          x-spec-enum-id: a050940658f0426f
        endAngle:
          enum:
          - 45
          - 90
          type: integer
          x-spec-enum-id: a050940658f0426f
        profileId:
          type: string
          format: uuid
        count:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - count
      - endAngle
      - lengthMm
      - partName
      - profileId
      - startAngle
    CutPlan:
      type: object
      description: Immutable. For one profile and color, the highest `(sequence, id)`
        is current.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        profileId:
          type: string
          format: uuid
        color:
          type: string
          maxLength: 200
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
        continuesPlanId:
          type: string
          format: uuid
          nullable: true
          description: A plan too large for one request is split; this names its first
            record, which is stored last.
        stockLengthMm:
          type: integer
          maximum: 12000
          minimum: 1
        kerfMm:
          type: integer
          maximum: 50
          minimum: 0
        endTrimMm:
          type: integer
          maximum: 500
          minimum: 0
        bars:
          type: array
          items:
            $ref: '#/components/schemas/BarPattern'
        oversizePieces:
          type: array
          items:
            $ref: '#/components/schemas/OversizePiece'
        lowerBoundBarCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        yieldPct:
          type: number
          format: double
          minimum: 0
        createdAt:
          type: string
          format: date-time
        workshopId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: 0 on a device until the server has stored the record.
      required:
      - bars
      - color
      - continuesPlanId
      - createdAt
      - endTrimMm
      - id
      - kerfMm
      - lowerBoundBarCount
      - oversizePieces
      - profileId
      - projectId
      - revision
      - sequence
      - stockLengthMm
      - updatedAt
      - workshopId
      - yieldPct
    CutPlanInput:
      type: object
      description: Immutable. For one profile and color, the highest `(sequence, id)`
        is current.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        profileId:
          type: string
          format: uuid
        color:
          type: string
          maxLength: 200
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
        continuesPlanId:
          type: string
          format: uuid
          nullable: true
          description: A plan too large for one request is split; this names its first
            record, which is stored last.
        stockLengthMm:
          type: integer
          maximum: 12000
          minimum: 1
        kerfMm:
          type: integer
          maximum: 50
          minimum: 0
        endTrimMm:
          type: integer
          maximum: 500
          minimum: 0
        bars:
          type: array
          items:
            $ref: '#/components/schemas/BarPattern'
        oversizePieces:
          type: array
          items:
            $ref: '#/components/schemas/OversizePiece'
        lowerBoundBarCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        yieldPct:
          type: number
          format: double
          minimum: 0
        createdAt:
          type: string
          format: date-time
      required:
      - bars
      - color
      - continuesPlanId
      - createdAt
      - endTrimMm
      - id
      - kerfMm
      - lowerBoundBarCount
      - oversizePieces
      - profileId
      - projectId
      - sequence
      - stockLengthMm
      - yieldPct
    CutPlanInputBatch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/CutPlanInput'
      required:
      - records
    CutPlanList:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/CutPlan'
      required:
      - records
      - revision
    DeletionSummary:
      type: object
      properties:
        deletesWorkshop:
          type: boolean
        memberCount:
          type: integer
          description: Members other than the caller.
        projectCount:
          type: integer
      required:
      - deletesWorkshop
      - memberCount
      - projectCount
    Discount:
      type: object
      properties:
        mode:
          enum:
          - amount
          - percent
          - agreedTotal
          type: string
          x-spec-enum-id: 006b5bd0d3665b6e
        value:
          type: number
          format: double
          description: A percentage in `percent` mode, and VND otherwise.
      required:
      - mode
      - value
    Door:
      type: object
      properties:
        id:
          type: string
          format: uuid
        computedAt:
          type: string
          format: date-time
          description: When the priced result was calculated.
        cost:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
          description: Of one set. Null while a price is missing.
        price:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
          description: Of one set.
        projectId:
          type: string
          format: uuid
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483647
          description: Doors are listed by `(sortIndex, id)`.
        label:
          type: string
          maxLength: 200
        modelId:
          type: string
          format: uuid
        widthMm:
          type: integer
          maximum: 6000
          minimum: 200
        heightMm:
          type: integer
          maximum: 6000
          minimum: 200
        qty:
          type: integer
          maximum: 999
          minimum: 1
        glassTypeId:
          type: string
          format: uuid
          nullable: true
        color:
          type: string
          description: A color name of the model's system; empty when the system has
            no colors.
          maxLength: 200
        parameters:
          type: object
          additionalProperties:
            type: integer
            maximum: 2147483647
            minimum: 0
          description: The values that the user typed, by name.
        accessorySetId:
          type: string
          format: uuid
          nullable: true
        hingeSide:
          enum:
          - left
          - right
          type: string
          x-spec-enum-id: 72912ca493034de1
        opensInward:
          type: boolean
        note:
          type: string
          maxLength: 2000
        priceOverride:
          allOf:
          - $ref: '#/components/schemas/PriceOverride'
          nullable: true
        parts:
          type: array
          items:
            $ref: '#/components/schemas/CutPart'
        panes:
          type: array
          items:
            $ref: '#/components/schemas/Pane'
        accessories:
          type: array
          items:
            $ref: '#/components/schemas/DoorAccessory'
        elevation:
          $ref: '#/components/schemas/Elevation'
        snapshot:
          $ref: '#/components/schemas/CatalogSnapshot'
        workshopId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: 0 on a device until the server has stored the record.
      required:
      - accessories
      - accessorySetId
      - color
      - computedAt
      - cost
      - elevation
      - glassTypeId
      - heightMm
      - hingeSide
      - id
      - label
      - modelId
      - note
      - opensInward
      - panes
      - parameters
      - parts
      - price
      - priceOverride
      - projectId
      - qty
      - revision
      - snapshot
      - sortIndex
      - updatedAt
      - widthMm
      - workshopId
    DoorAccessory:
      type: object
      properties:
        accessoryId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        unit:
          type: string
          maxLength: 200
        quantity:
          type: number
          format: double
          minimum: 0
        unitPrice:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
      required:
      - accessoryId
      - name
      - quantity
      - unit
      - unitPrice
    DoorConflict:
      type: object
      properties:
        id:
          type: string
          format: uuid
        winner:
          enum:
          - sent
          - stored
          type: string
          x-spec-enum-id: e337bb399e37a107
        sent:
          $ref: '#/components/schemas/DoorInput'
        stored:
          allOf:
          - $ref: '#/components/schemas/Door'
          description: The version before this write.
      required:
      - id
      - sent
      - stored
      - winner
    DoorEdit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        computedAt:
          type: string
          format: date-time
          description: When the priced result was calculated.
        cost:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
          description: Of one set. Null while a price is missing.
        price:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
          description: Of one set.
        projectId:
          type: string
          format: uuid
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483647
          description: Doors are listed by `(sortIndex, id)`.
        label:
          type: string
          maxLength: 200
        modelId:
          type: string
          format: uuid
        widthMm:
          type: integer
          maximum: 6000
          minimum: 200
        heightMm:
          type: integer
          maximum: 6000
          minimum: 200
        qty:
          type: integer
          maximum: 999
          minimum: 1
        glassTypeId:
          type: string
          format: uuid
          nullable: true
        color:
          type: string
          description: A color name of the model's system; empty when the system has
            no colors.
          maxLength: 200
        parameters:
          type: object
          additionalProperties:
            type: integer
            maximum: 2147483647
            minimum: 0
          description: The values that the user typed, by name.
        accessorySetId:
          type: string
          format: uuid
          nullable: true
        hingeSide:
          enum:
          - left
          - right
          type: string
          x-spec-enum-id: 72912ca493034de1
        opensInward:
          type: boolean
        note:
          type: string
          maxLength: 2000
        priceOverride:
          allOf:
          - $ref: '#/components/schemas/PriceOverride'
          nullable: true
        parts:
          type: array
          items:
            $ref: '#/components/schemas/CutPart'
        panes:
          type: array
          items:
            $ref: '#/components/schemas/Pane'
        accessories:
          type: array
          items:
            $ref: '#/components/schemas/DoorAccessory'
        elevation:
          $ref: '#/components/schemas/Elevation'
        snapshot:
          $ref: '#/components/schemas/CatalogSnapshot'
        baseRevision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
          description: The record's revision when its form opened; null if new.
      required:
      - accessories
      - accessorySetId
      - baseRevision
      - color
      - computedAt
      - cost
      - elevation
      - glassTypeId
      - heightMm
      - hingeSide
      - id
      - label
      - modelId
      - note
      - opensInward
      - panes
      - parameters
      - parts
      - price
      - priceOverride
      - projectId
      - qty
      - snapshot
      - sortIndex
      - widthMm
    DoorEditBatch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/DoorEdit'
      required:
      - records
    DoorEditReply:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/Door'
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/DoorConflict'
      required:
      - conflicts
      - records
      - revision
    DoorInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        computedAt:
          type: string
          format: date-time
          description: When the priced result was calculated.
        cost:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
          description: Of one set. Null while a price is missing.
        price:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
          description: Of one set.
        projectId:
          type: string
          format: uuid
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483647
          description: Doors are listed by `(sortIndex, id)`.
        label:
          type: string
          maxLength: 200
        modelId:
          type: string
          format: uuid
        widthMm:
          type: integer
          maximum: 6000
          minimum: 200
        heightMm:
          type: integer
          maximum: 6000
          minimum: 200
        qty:
          type: integer
          maximum: 999
          minimum: 1
        glassTypeId:
          type: string
          format: uuid
          nullable: true
        color:
          type: string
          description: A color name of the model's system; empty when the system has
            no colors.
          maxLength: 200
        parameters:
          type: object
          additionalProperties:
            type: integer
            maximum: 2147483647
            minimum: 0
          description: The values that the user typed, by name.
        accessorySetId:
          type: string
          format: uuid
          nullable: true
        hingeSide:
          enum:
          - left
          - right
          type: string
          x-spec-enum-id: 72912ca493034de1
        opensInward:
          type: boolean
        note:
          type: string
          maxLength: 2000
        priceOverride:
          allOf:
          - $ref: '#/components/schemas/PriceOverride'
          nullable: true
        parts:
          type: array
          items:
            $ref: '#/components/schemas/CutPart'
        panes:
          type: array
          items:
            $ref: '#/components/schemas/Pane'
        accessories:
          type: array
          items:
            $ref: '#/components/schemas/DoorAccessory'
        elevation:
          $ref: '#/components/schemas/Elevation'
        snapshot:
          $ref: '#/components/schemas/CatalogSnapshot'
      required:
      - accessories
      - accessorySetId
      - color
      - computedAt
      - cost
      - elevation
      - glassTypeId
      - heightMm
      - hingeSide
      - id
      - label
      - modelId
      - note
      - opensInward
      - panes
      - parameters
      - parts
      - price
      - priceOverride
      - projectId
      - qty
      - snapshot
      - sortIndex
      - widthMm
    DoorInputBatch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/DoorInput'
      required:
      - records
    DoorList:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/Door'
      required:
      - records
      - revision
    DoorModel:
      type: object
      properties:
        id:
          type: string
          format: uuid
        systemId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        type:
          enum:
          - swing
          - sliding
          - window
          - fixed
          type: string
          x-spec-enum-id: a9d6de33c7fc0330
        panels:
          type: integer
          maximum: 12
          minimum: 1
        minW:
          type: integer
          maximum: 6000
          minimum: 200
        maxW:
          type: integer
          maximum: 6000
          minimum: 200
        minH:
          type: integer
          maximum: 6000
          minimum: 200
        maxH:
          type: integer
          maximum: 6000
          minimum: 200
        imageUri:
          type: string
          nullable: true
          description: The API path of an immutable upload, such as `/uploads/<id>`.
          pattern: ^/uploads/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
        active:
          type: boolean
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483647
          description: The model's index in lists of its system.
        parameters:
          type: array
          items:
            $ref: '#/components/schemas/ModelParameter'
        variables:
          type: array
          items:
            $ref: '#/components/schemas/ModelVariable'
        layout:
          $ref: '#/components/schemas/ModelLayout'
        defaultAccessorySetId:
          type: string
          format: uuid
          nullable: true
        rules:
          type: array
          items:
            $ref: '#/components/schemas/PartRule'
        workshopId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: 0 on a device until the server has stored the record.
      required:
      - active
      - defaultAccessorySetId
      - id
      - imageUri
      - layout
      - maxH
      - maxW
      - minH
      - minW
      - name
      - panels
      - parameters
      - revision
      - rules
      - sortIndex
      - systemId
      - type
      - updatedAt
      - variables
      - workshopId
    DoorModelConflict:
      type: object
      properties:
        id:
          type: string
          format: uuid
        winner:
          enum:
          - sent
          - stored
          type: string
          x-spec-enum-id: e337bb399e37a107
        sent:
          $ref: '#/components/schemas/DoorModelInput'
        stored:
          allOf:
          - $ref: '#/components/schemas/DoorModel'
          description: The version before this write.
      required:
      - id
      - sent
      - stored
      - winner
    DoorModelEdit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        systemId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        type:
          enum:
          - swing
          - sliding
          - window
          - fixed
          type: string
          x-spec-enum-id: a9d6de33c7fc0330
        panels:
          type: integer
          maximum: 12
          minimum: 1
        minW:
          type: integer
          maximum: 6000
          minimum: 200
        maxW:
          type: integer
          maximum: 6000
          minimum: 200
        minH:
          type: integer
          maximum: 6000
          minimum: 200
        maxH:
          type: integer
          maximum: 6000
          minimum: 200
        imageUri:
          type: string
          nullable: true
          description: The API path of an immutable upload, such as `/uploads/<id>`.
          pattern: ^/uploads/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
        active:
          type: boolean
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483647
          description: The model's index in lists of its system.
        parameters:
          type: array
          items:
            $ref: '#/components/schemas/ModelParameter'
        variables:
          type: array
          items:
            $ref: '#/components/schemas/ModelVariable'
        layout:
          $ref: '#/components/schemas/ModelLayout'
        defaultAccessorySetId:
          type: string
          format: uuid
          nullable: true
        rules:
          type: array
          items:
            $ref: '#/components/schemas/PartRule'
        baseRevision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
          description: The record's revision when its form opened; null if new.
      required:
      - active
      - baseRevision
      - defaultAccessorySetId
      - id
      - imageUri
      - layout
      - maxH
      - maxW
      - minH
      - minW
      - name
      - panels
      - parameters
      - rules
      - sortIndex
      - systemId
      - type
      - variables
    DoorModelEditBatch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/DoorModelEdit'
      required:
      - records
    DoorModelEditReply:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/DoorModel'
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/DoorModelConflict'
      required:
      - conflicts
      - records
      - revision
    DoorModelInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        systemId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        type:
          enum:
          - swing
          - sliding
          - window
          - fixed
          type: string
          x-spec-enum-id: a9d6de33c7fc0330
        panels:
          type: integer
          maximum: 12
          minimum: 1
        minW:
          type: integer
          maximum: 6000
          minimum: 200
        maxW:
          type: integer
          maximum: 6000
          minimum: 200
        minH:
          type: integer
          maximum: 6000
          minimum: 200
        maxH:
          type: integer
          maximum: 6000
          minimum: 200
        imageUri:
          type: string
          nullable: true
          description: The API path of an immutable upload, such as `/uploads/<id>`.
          pattern: ^/uploads/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
        active:
          type: boolean
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483647
          description: The model's index in lists of its system.
        parameters:
          type: array
          items:
            $ref: '#/components/schemas/ModelParameter'
        variables:
          type: array
          items:
            $ref: '#/components/schemas/ModelVariable'
        layout:
          $ref: '#/components/schemas/ModelLayout'
        defaultAccessorySetId:
          type: string
          format: uuid
          nullable: true
        rules:
          type: array
          items:
            $ref: '#/components/schemas/PartRule'
      required:
      - active
      - defaultAccessorySetId
      - id
      - imageUri
      - layout
      - maxH
      - maxW
      - minH
      - minW
      - name
      - panels
      - parameters
      - rules
      - sortIndex
      - systemId
      - type
      - variables
    DoorModelList:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/DoorModel'
      required:
      - records
      - revision
    DoorPrice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        computedAt:
          type: string
          format: date-time
          description: When the priced result was calculated.
        cost:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
          description: Of one set. Null while a price is missing.
        price:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
          description: Of one set.
      required:
      - computedAt
      - cost
      - id
      - price
    DoorPriceBatch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/DoorPrice'
      required:
      - records
    Elevation:
      type: object
      description: 'A layout resolved at one size: everything that the drawing needs.'
      properties:
        widthMm:
          type: integer
          maximum: 6000
          minimum: 200
        heightMm:
          type: integer
          maximum: 6000
          minimum: 200
        opening:
          enum:
          - swing
          - casement
          - awning
          - sliding
          - fixed
          type: string
          x-spec-enum-id: 6c2b0eb161e2e008
          description: '`swing` is a door without a sill; `casement` is a side-hung
            window.'
        leafCount:
          type: integer
          maximum: 12
          minimum: 0
        hasMidrail:
          type: boolean
        transomSplitMm:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        transomMullionsMm:
          type: array
          items:
            type: integer
            maximum: 2147483647
            minimum: 0
        hingeSide:
          enum:
          - left
          - right
          type: string
          x-spec-enum-id: 72912ca493034de1
        opensInward:
          type: boolean
      required:
      - hasMidrail
      - heightMm
      - hingeSide
      - leafCount
      - opening
      - opensInward
      - transomMullionsMm
      - transomSplitMm
      - widthMm
    ErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Error codes by dotted field path, such as `records.0.widthMm`.
      required:
      - code
      - fields
      - message
    ExtraCharge:
      type: object
      properties:
        label:
          type: string
          maxLength: 200
        amount:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
      required:
      - amount
      - label
    GlassType:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        thicknessMm:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
          exclusiveMaximum: true
          nullable: true
        pricePerM2:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
        active:
          type: boolean
        workshopId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: 0 on a device until the server has stored the record.
      required:
      - active
      - id
      - name
      - pricePerM2
      - revision
      - thicknessMm
      - updatedAt
      - workshopId
    GlassTypeConflict:
      type: object
      properties:
        id:
          type: string
          format: uuid
        winner:
          enum:
          - sent
          - stored
          type: string
          x-spec-enum-id: e337bb399e37a107
        sent:
          $ref: '#/components/schemas/GlassTypeInput'
        stored:
          allOf:
          - $ref: '#/components/schemas/GlassType'
          description: The version before this write.
      required:
      - id
      - sent
      - stored
      - winner
    GlassTypeEdit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        thicknessMm:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
          exclusiveMaximum: true
          nullable: true
        pricePerM2:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
        active:
          type: boolean
        baseRevision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
          description: The record's revision when its form opened; null if new.
      required:
      - active
      - baseRevision
      - id
      - name
      - pricePerM2
      - thicknessMm
    GlassTypeEditBatch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/GlassTypeEdit'
      required:
      - records
    GlassTypeEditReply:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/GlassType'
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/GlassTypeConflict'
      required:
      - conflicts
      - records
      - revision
    GlassTypeInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        thicknessMm:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
          exclusiveMaximum: true
          nullable: true
        pricePerM2:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
        active:
          type: boolean
      required:
      - active
      - id
      - name
      - pricePerM2
      - thicknessMm
    GlassTypeList:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/GlassType'
      required:
      - records
      - revision
    GlassTypeSnapshot:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        thicknessMm:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
          exclusiveMaximum: true
          nullable: true
        pricePerM2:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
      required:
      - id
      - name
      - pricePerM2
      - thicknessMm
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    ImportPreview:
      type: object
      properties:
        file:
          $ref: '#/components/schemas/SystemFile'
        pricedIds:
          type: array
          items:
            type: string
            format: uuid
          description: The file's glass types and accessories that the workshop has,
            with a price.
      required:
      - file
      - pricedIds
    InviteCode:
      type: object
      properties:
        inviteCode:
          type: string
          description: Case, spaces and hyphens are ignored.
          maxLength: 200
      required:
      - inviteCode
    Letterhead:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        address:
          type: string
          maxLength: 2000
        phone:
          type: string
          maxLength: 200
        bankDetails:
          type: string
          maxLength: 2000
        quoteTerms:
          type: string
          maxLength: 2000
        quoteValidityDays:
          type: integer
          maximum: 2147483647
          minimum: 0
        logoUri:
          type: string
          nullable: true
          description: The API path of an immutable upload, such as `/uploads/<id>`.
          pattern: ^/uploads/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
      required:
      - address
      - bankDetails
      - logoUri
      - name
      - phone
      - quoteTerms
      - quoteValidityDays
    LibrarySystem:
      type: object
      properties:
        file:
          $ref: '#/components/schemas/SystemFile'
        pricedIds:
          type: array
          items:
            type: string
            format: uuid
          description: The file's glass types and accessories that the workshop has,
            with a price.
        modelIdsByKey:
          type: object
          additionalProperties:
            type: string
            format: uuid
      required:
      - file
      - modelIdsByKey
      - pricedIds
    LibrarySystemList:
      type: object
      properties:
        systems:
          type: array
          items:
            $ref: '#/components/schemas/LibrarySystemSummary'
      required:
      - systems
    LibrarySystemSummary:
      type: object
      properties:
        key:
          type: string
        name:
          type: string
        material:
          enum:
          - aluminum
          - upvc
          type: string
          x-spec-enum-id: a791a8cfde587426
        isTemplate:
          type: boolean
          description: No model is complete without calibration.
        modelCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        readyModelCount:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: Models whose constants all have a value.
        sampleModels:
          type: array
          items:
            $ref: '#/components/schemas/DoorModelInput'
          description: A few models to draw, without their rules.
      required:
      - isTemplate
      - key
      - material
      - modelCount
      - name
      - readyModelCount
      - sampleModels
    MailRecipient:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        language:
          enum:
          - vi
          - en
          type: string
          x-spec-enum-id: 83ee3d94e0db5030
      required:
      - email
      - language
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        workshopId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        email:
          type: string
          format: email
          maxLength: 254
        role:
          enum:
          - owner
          - member
          type: string
          x-spec-enum-id: 20a2069c5311be75
        joinedAt:
          type: string
          format: date-time
      required:
      - email
      - id
      - joinedAt
      - role
      - userId
      - workshopId
    Membership:
      type: object
      properties:
        workshopId:
          type: string
          format: uuid
        role:
          enum:
          - owner
          - member
          type: string
          x-spec-enum-id: 20a2069c5311be75
      required:
      - role
      - workshopId
    ModelLayout:
      type: object
      description: The model's `panels` gives the count of leaves, or of panes in
        a fixed frame.
      properties:
        opening:
          enum:
          - swing
          - casement
          - awning
          - sliding
          - fixed
          type: string
          x-spec-enum-id: 6c2b0eb161e2e008
          description: '`swing` is a door without a sill; `casement` is a side-hung
            window.'
        hasMidrail:
          type: boolean
        transomSplitExpr:
          type: string
          nullable: true
          description: The height of the transom split above the bottom, or null without
            a transom.
          maxLength: 500
        transomMullionExprs:
          type: array
          items:
            type: string
            maxLength: 500
          description: The centre of each transom mullion, from the left edge.
      required:
      - hasMidrail
      - opening
      - transomMullionExprs
      - transomSplitExpr
    ModelParameter:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
          pattern: ^[A-Za-z_][A-Za-z0-9_]*$
        label:
          type: string
          maxLength: 200
        defaultExpr:
          type: string
          maxLength: 500
        minMm:
          type: integer
          maximum: 2147483647
          minimum: 0
        maxMm:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - defaultExpr
      - label
      - maxMm
      - minMm
      - name
    ModelVariable:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
          pattern: ^[A-Za-z_][A-Za-z0-9_]*$
        label:
          type: string
          maxLength: 200
        expr:
          type: string
          maxLength: 500
      required:
      - expr
      - label
      - name
    OversizePiece:
      type: object
      properties:
        partName:
          type: string
          maxLength: 200
        lengthMm:
          type: integer
          maximum: 2147483647
          minimum: 1
        startAngle:
          enum:
          - 45
          - 90
          type: integer
          x-spec-enum-id: a050940658f0426f
        endAngle:
          enum:
          - 45
          - 90
          type: integer
          x-spec-enum-id: a050940658f0426f
        doorId:
          type: string
          format: uuid
        doorLabel:
          type: string
          maxLength: 200
        pieceCount:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - doorId
      - doorLabel
      - endAngle
      - lengthMm
      - partName
      - pieceCount
      - startAngle
    OwnershipTransfer:
      type: object
      properties:
        memberId:
          type: string
          format: uuid
      required:
      - memberId
    Pane:
      type: object
      properties:
        glassTypeId:
          type: string
          format: uuid
          nullable: true
        partName:
          type: string
          maxLength: 200
        widthMm:
          type: integer
          maximum: 2147483647
          minimum: 1
        heightMm:
          type: integer
          maximum: 2147483647
          minimum: 1
        count:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - count
      - glassTypeId
      - heightMm
      - partName
      - widthMm
    PartRule:
      type: object
      description: Expressions that a `kind` does not use are empty.
      properties:
        id:
          type: string
          maxLength: 200
        kind:
          enum:
          - profile
          - glass
          - accessory
          type: string
          x-spec-enum-id: 325aaf6dbdc6aefc
        refId:
          type: string
          format: uuid
          nullable: true
          description: A profile, glass type or accessory id. Null in a glass rule
            that takes the door's glass.
        partName:
          type: string
          maxLength: 200
        lengthExpr:
          type: string
          maxLength: 500
        widthExpr:
          type: string
          maxLength: 500
        heightExpr:
          type: string
          maxLength: 500
        countExpr:
          type: string
          maxLength: 500
        startAngle:
          enum:
          - 45
          - 90
          type: integer
          x-spec-enum-id: a050940658f0426f
        endAngle:
          enum:
          - 45
          - 90
          type: integer
          x-spec-enum-id: a050940658f0426f
      required:
      - countExpr
      - endAngle
      - heightExpr
      - id
      - kind
      - lengthExpr
      - partName
      - refId
      - startAngle
      - widthExpr
    PasswordChange:
      type: object
      properties:
        currentPassword:
          type: string
          maxLength: 1024
        newPassword:
          type: string
          maxLength: 1024
          minLength: 8
      required:
      - currentPassword
      - newPassword
    PasswordReset:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          description: Eight digits. Spaces are ignored.
          maxLength: 32
        newPassword:
          type: string
          maxLength: 1024
          minLength: 8
      required:
      - code
      - email
      - newPassword
    PlannedPiece:
      type: object
      properties:
        partName:
          type: string
          maxLength: 200
        lengthMm:
          type: integer
          maximum: 2147483647
          minimum: 1
        startAngle:
          enum:
          - 45
          - 90
          type: integer
          x-spec-enum-id: a050940658f0426f
        endAngle:
          enum:
          - 45
          - 90
          type: integer
          x-spec-enum-id: a050940658f0426f
        doorId:
          type: string
          format: uuid
        doorLabel:
          type: string
          maxLength: 200
      required:
      - doorId
      - doorLabel
      - endAngle
      - lengthMm
      - partName
      - startAngle
    PriceOverride:
      type: object
      properties:
        mode:
          enum:
          - perSet
          - perM2
          type: string
          x-spec-enum-id: 27f0b98082533885
        amount:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
        minAreaM2:
          type: number
          format: double
          minimum: 0
      required:
      - amount
      - minAreaM2
      - mode
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
          description: Empty while unknown; the profile then goes by its name.
          maxLength: 200
        name:
          type: string
          maxLength: 200
        material:
          enum:
          - aluminum
          - upvc
          - steel
          type: string
          x-spec-enum-id: d8a16530eb0c42d1
        stockLengthMm:
          type: integer
          maximum: 12000
          minimum: 1
        kgPerM:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
          exclusiveMaximum: true
          nullable: true
        priceMode:
          enum:
          - perKg
          - perBar
          type: string
          x-spec-enum-id: 4ffba7eb87d49f92
        price:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
        systemId:
          type: string
          format: uuid
        active:
          type: boolean
        workshopId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: 0 on a device until the server has stored the record.
      required:
      - active
      - code
      - id
      - kgPerM
      - material
      - name
      - price
      - priceMode
      - revision
      - stockLengthMm
      - systemId
      - updatedAt
      - workshopId
    ProfileConflict:
      type: object
      properties:
        id:
          type: string
          format: uuid
        winner:
          enum:
          - sent
          - stored
          type: string
          x-spec-enum-id: e337bb399e37a107
        sent:
          $ref: '#/components/schemas/ProfileInput'
        stored:
          allOf:
          - $ref: '#/components/schemas/Profile'
          description: The version before this write.
      required:
      - id
      - sent
      - stored
      - winner
    ProfileEdit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
          description: Empty while unknown; the profile then goes by its name.
          maxLength: 200
        name:
          type: string
          maxLength: 200
        material:
          enum:
          - aluminum
          - upvc
          - steel
          type: string
          x-spec-enum-id: d8a16530eb0c42d1
        stockLengthMm:
          type: integer
          maximum: 12000
          minimum: 1
        kgPerM:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
          exclusiveMaximum: true
          nullable: true
        priceMode:
          enum:
          - perKg
          - perBar
          type: string
          x-spec-enum-id: 4ffba7eb87d49f92
        price:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
        systemId:
          type: string
          format: uuid
        active:
          type: boolean
        baseRevision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
          description: The record's revision when its form opened; null if new.
      required:
      - active
      - baseRevision
      - code
      - id
      - kgPerM
      - material
      - name
      - price
      - priceMode
      - stockLengthMm
      - systemId
    ProfileEditBatch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/ProfileEdit'
      required:
      - records
    ProfileEditReply:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/Profile'
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/ProfileConflict'
      required:
      - conflicts
      - records
      - revision
    ProfileInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
          description: Empty while unknown; the profile then goes by its name.
          maxLength: 200
        name:
          type: string
          maxLength: 200
        material:
          enum:
          - aluminum
          - upvc
          - steel
          type: string
          x-spec-enum-id: d8a16530eb0c42d1
        stockLengthMm:
          type: integer
          maximum: 12000
          minimum: 1
        kgPerM:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
          exclusiveMaximum: true
          nullable: true
        priceMode:
          enum:
          - perKg
          - perBar
          type: string
          x-spec-enum-id: 4ffba7eb87d49f92
        price:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
        systemId:
          type: string
          format: uuid
        active:
          type: boolean
      required:
      - active
      - code
      - id
      - kgPerM
      - material
      - name
      - price
      - priceMode
      - stockLengthMm
      - systemId
    ProfileList:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/Profile'
      required:
      - records
      - revision
    ProfileSnapshot:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
          description: Empty while unknown; the profile then goes by its name.
          maxLength: 200
        name:
          type: string
          maxLength: 200
        material:
          enum:
          - aluminum
          - upvc
          - steel
          type: string
          x-spec-enum-id: d8a16530eb0c42d1
        stockLengthMm:
          type: integer
          maximum: 12000
          minimum: 1
        kgPerM:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
          exclusiveMaximum: true
          nullable: true
        priceMode:
          enum:
          - perKg
          - perBar
          type: string
          x-spec-enum-id: 4ffba7eb87d49f92
        price:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
      required:
      - code
      - id
      - kgPerM
      - material
      - name
      - price
      - priceMode
      - stockLengthMm
    ProfileSystem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        material:
          enum:
          - aluminum
          - upvc
          type: string
          x-spec-enum-id: a791a8cfde587426
        active:
          type: boolean
        constants:
          type: array
          items:
            $ref: '#/components/schemas/SystemConstant'
        colors:
          type: array
          items:
            $ref: '#/components/schemas/SystemColor'
        source:
          type: string
          description: Where the figures come from.
          maxLength: 2000
        workshopId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: 0 on a device until the server has stored the record.
      required:
      - active
      - colors
      - constants
      - id
      - material
      - name
      - revision
      - source
      - updatedAt
      - workshopId
    ProfileSystemConflict:
      type: object
      properties:
        id:
          type: string
          format: uuid
        winner:
          enum:
          - sent
          - stored
          type: string
          x-spec-enum-id: e337bb399e37a107
        sent:
          $ref: '#/components/schemas/ProfileSystemInput'
        stored:
          allOf:
          - $ref: '#/components/schemas/ProfileSystem'
          description: The version before this write.
      required:
      - id
      - sent
      - stored
      - winner
    ProfileSystemEdit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        material:
          enum:
          - aluminum
          - upvc
          type: string
          x-spec-enum-id: a791a8cfde587426
        active:
          type: boolean
        constants:
          type: array
          items:
            $ref: '#/components/schemas/SystemConstant'
        colors:
          type: array
          items:
            $ref: '#/components/schemas/SystemColor'
        source:
          type: string
          description: Where the figures come from.
          maxLength: 2000
        baseRevision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
          description: The record's revision when its form opened; null if new.
      required:
      - active
      - baseRevision
      - colors
      - constants
      - id
      - material
      - name
      - source
    ProfileSystemEditBatch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/ProfileSystemEdit'
      required:
      - records
    ProfileSystemEditReply:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/ProfileSystem'
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/ProfileSystemConflict'
      required:
      - conflicts
      - records
      - revision
    ProfileSystemInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        material:
          enum:
          - aluminum
          - upvc
          type: string
          x-spec-enum-id: a791a8cfde587426
        active:
          type: boolean
        constants:
          type: array
          items:
            $ref: '#/components/schemas/SystemConstant'
        colors:
          type: array
          items:
            $ref: '#/components/schemas/SystemColor'
        source:
          type: string
          description: Where the figures come from.
          maxLength: 2000
      required:
      - active
      - colors
      - constants
      - id
      - material
      - name
      - source
    ProfileSystemList:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/ProfileSystem'
      required:
      - records
      - revision
    Project:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        client:
          type: string
          maxLength: 200
        clientPhone:
          type: string
          maxLength: 200
        note:
          type: string
          maxLength: 2000
        marginPct:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        status:
          enum:
          - draft
          - quoted
          - inProduction
          - done
          type: string
          x-spec-enum-id: e3cd93c202daf554
        vatOn:
          type: boolean
        discount:
          allOf:
          - $ref: '#/components/schemas/Discount'
          nullable: true
        extraCharges:
          type: array
          items:
            $ref: '#/components/schemas/ExtraCharge'
        workshopId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: 0 on a device until the server has stored the record.
        doorCount:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: 'Door sets: the sum of `qty`.'
        subtotal:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
          nullable: true
          description: The sum of price × qty, or null while a door has no price.
        thumbnails:
          type: array
          items:
            $ref: '#/components/schemas/Elevation'
          description: The first four doors.
      required:
      - client
      - clientPhone
      - discount
      - doorCount
      - extraCharges
      - id
      - marginPct
      - name
      - note
      - revision
      - status
      - subtotal
      - thumbnails
      - updatedAt
      - vatOn
      - workshopId
    ProjectConflict:
      type: object
      properties:
        id:
          type: string
          format: uuid
        winner:
          enum:
          - sent
          - stored
          type: string
          x-spec-enum-id: e337bb399e37a107
        sent:
          $ref: '#/components/schemas/ProjectInput'
        stored:
          allOf:
          - $ref: '#/components/schemas/Project'
          description: The version before this write.
      required:
      - id
      - sent
      - stored
      - winner
    ProjectEdit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        client:
          type: string
          maxLength: 200
        clientPhone:
          type: string
          maxLength: 200
        note:
          type: string
          maxLength: 2000
        marginPct:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        status:
          enum:
          - draft
          - quoted
          - inProduction
          - done
          type: string
          x-spec-enum-id: e3cd93c202daf554
          description: Sent only when the user changes it, so that another edit never
            moves it back.
        vatOn:
          type: boolean
        discount:
          allOf:
          - $ref: '#/components/schemas/Discount'
          nullable: true
        extraCharges:
          type: array
          items:
            $ref: '#/components/schemas/ExtraCharge'
        baseRevision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
          description: The record's revision when its form opened; null if new.
      required:
      - baseRevision
      - client
      - clientPhone
      - discount
      - extraCharges
      - id
      - marginPct
      - name
      - note
      - vatOn
    ProjectEditBatch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/ProjectEdit'
      required:
      - records
    ProjectEditReply:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/Project'
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/ProjectConflict'
      required:
      - conflicts
      - records
      - revision
    ProjectInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        client:
          type: string
          maxLength: 200
        clientPhone:
          type: string
          maxLength: 200
        note:
          type: string
          maxLength: 2000
        marginPct:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        status:
          enum:
          - draft
          - quoted
          - inProduction
          - done
          type: string
          x-spec-enum-id: e3cd93c202daf554
          description: Sent only when the user changes it, so that another edit never
            moves it back.
        vatOn:
          type: boolean
        discount:
          allOf:
          - $ref: '#/components/schemas/Discount'
          nullable: true
        extraCharges:
          type: array
          items:
            $ref: '#/components/schemas/ExtraCharge'
      required:
      - client
      - clientPhone
      - discount
      - extraCharges
      - id
      - marginPct
      - name
      - note
      - vatOn
    ProjectList:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/Project'
      required:
      - records
      - revision
    QuoteContent:
      type: object
      description: Everything that a client's quote prints. It holds no cost, margin
        or cut size.
      properties:
        workshop:
          $ref: '#/components/schemas/Letterhead'
        projectName:
          type: string
          maxLength: 200
        client:
          type: string
          maxLength: 200
        clientPhone:
          type: string
          maxLength: 200
        site:
          type: string
          maxLength: 2000
        lines:
          type: array
          items:
            $ref: '#/components/schemas/QuoteLine'
        subtotal:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
        extraCharges:
          type: array
          items:
            $ref: '#/components/schemas/ExtraCharge'
        discountAmount:
          type: integer
          maximum: 1000000000000000
          minimum: -1000000000000000
          format: int64
          description: Negative when an agreed total is above the listed amount.
        vatPct:
          type: number
          format: double
          maximum: 100
          minimum: 0
          nullable: true
          description: Null when VAT is off.
        vatAmount:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
        total:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
      required:
      - client
      - clientPhone
      - discountAmount
      - extraCharges
      - lines
      - projectName
      - site
      - subtotal
      - total
      - vatAmount
      - vatPct
      - workshop
    QuoteLine:
      type: object
      properties:
        label:
          type: string
          maxLength: 200
        modelName:
          type: string
          maxLength: 200
        systemName:
          type: string
          maxLength: 200
        color:
          type: string
          maxLength: 200
        glassNames:
          type: array
          items:
            type: string
            maxLength: 200
        accessorySetName:
          type: string
          nullable: true
          maxLength: 200
        elevation:
          $ref: '#/components/schemas/Elevation'
        qty:
          type: integer
          maximum: 999
          minimum: 1
        areaM2:
          type: number
          format: double
          minimum: 0
          description: The billed area of the whole line.
        unitPrice:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
        amount:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
      required:
      - accessorySetName
      - amount
      - areaM2
      - color
      - elevation
      - glassNames
      - label
      - modelName
      - qty
      - systemName
      - unitPrice
    QuoteRevision:
      type: object
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        number:
          type: string
          description: 'The display number: the date and four characters of `id`.'
          maxLength: 200
        language:
          enum:
          - vi
          - en
          type: string
          x-spec-enum-id: 83ee3d94e0db5030
        createdAt:
          type: string
          format: date-time
        content:
          $ref: '#/components/schemas/QuoteContent'
        workshopId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: 0 on a device until the server has stored the record.
      required:
      - content
      - createdAt
      - id
      - language
      - number
      - projectId
      - revision
      - updatedAt
      - workshopId
    QuoteRevisionInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        number:
          type: string
          description: 'The display number: the date and four characters of `id`.'
          maxLength: 200
        language:
          enum:
          - vi
          - en
          type: string
          x-spec-enum-id: 83ee3d94e0db5030
        createdAt:
          type: string
          format: date-time
        content:
          $ref: '#/components/schemas/QuoteContent'
      required:
      - content
      - createdAt
      - id
      - language
      - number
      - projectId
    QuoteRevisionInputBatch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/QuoteRevisionInput'
      required:
      - records
    QuoteRevisionList:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/QuoteRevision'
      required:
      - records
      - revision
    RefreshToken:
      type: object
      properties:
        refreshToken:
          type: string
      required:
      - refreshToken
    Revision:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
      required:
      - revision
    SignIn:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 1024
      required:
      - email
      - password
    SignUp:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 1024
          minLength: 8
      required:
      - email
      - password
    SyncPage:
      type: object
      properties:
        systems:
          type: array
          items:
            $ref: '#/components/schemas/ProfileSystem'
        profiles:
          type: array
          items:
            $ref: '#/components/schemas/Profile'
        glassTypes:
          type: array
          items:
            $ref: '#/components/schemas/GlassType'
        accessories:
          type: array
          items:
            $ref: '#/components/schemas/Accessory'
        accessorySets:
          type: array
          items:
            $ref: '#/components/schemas/AccessorySet'
        models:
          type: array
          items:
            $ref: '#/components/schemas/DoorModel'
        projects:
          type: array
          items:
            $ref: '#/components/schemas/Project'
        doors:
          type: array
          items:
            $ref: '#/components/schemas/Door'
        cutPlans:
          type: array
          items:
            $ref: '#/components/schemas/CutPlan'
        cutMarks:
          type: array
          items:
            $ref: '#/components/schemas/CutMark'
        quoteRevisions:
          type: array
          items:
            $ref: '#/components/schemas/QuoteRevision'
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: On the last page, the next `sinceRevision`.
        nextCursor:
          type: string
          nullable: true
        workshop:
          allOf:
          - $ref: '#/components/schemas/Workshop'
          nullable: true
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
          description: A project's tombstone also covers its contents.
      required:
      - accessories
      - accessorySets
      - cutMarks
      - cutPlans
      - doors
      - glassTypes
      - models
      - nextCursor
      - profiles
      - projects
      - quoteRevisions
      - revision
      - systems
      - tombstones
      - workshop
    SystemColor:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        surchargePct:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        active:
          type: boolean
      required:
      - active
      - name
      - surchargePct
    SystemConstant:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
          pattern: ^[A-Za-z_][A-Za-z0-9_]*$
        label:
          type: string
          maxLength: 200
        value:
          type: number
          format: double
          maximum: 1000000000
          minimum: -1000000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          nullable: true
        calibration:
          allOf:
          - $ref: '#/components/schemas/ConstantCalibration'
          nullable: true
      required:
      - calibration
      - label
      - name
      - value
    SystemFile:
      type: object
      description: One system with everything that its models need. Its ids have meaning
        only in the file.
      properties:
        format:
          enum:
          - cuachuan-system
          type: string
          x-spec-enum-id: cbb3047b54443aeb
        version:
          enum:
          - 1
          type: integer
          x-spec-enum-id: 5cbac499fd8bfedb
        system:
          $ref: '#/components/schemas/ProfileSystemInput'
        profiles:
          type: array
          items:
            $ref: '#/components/schemas/ProfileInput'
        glassTypes:
          type: array
          items:
            $ref: '#/components/schemas/GlassTypeInput'
        accessories:
          type: array
          items:
            $ref: '#/components/schemas/AccessoryInput'
        accessorySets:
          type: array
          items:
            $ref: '#/components/schemas/AccessorySetInput'
        models:
          type: array
          items:
            $ref: '#/components/schemas/DoorModelInput'
      required:
      - accessories
      - accessorySets
      - format
      - glassTypes
      - models
      - profiles
      - system
      - version
    SystemImport:
      type: object
      properties:
        systemId:
          type: string
          format: uuid
          description: The id of the new system. If the workshop has it already, nothing
            changes.
        file:
          $ref: '#/components/schemas/SystemFile'
      required:
      - file
      - systemId
    SystemImportReply:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        systemId:
          type: string
          format: uuid
        recordIds:
          type: object
          additionalProperties:
            type: string
            format: uuid
          description: The workshop's id for each id in the file.
      required:
      - recordIds
      - revision
      - systemId
    Team:
      type: object
      properties:
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        inviteCode:
          type: string
          nullable: true
          description: Null for a member.
      required:
      - inviteCode
      - members
    Tombstone:
      type: object
      properties:
        kind:
          enum:
          - systems
          - profiles
          - glassTypes
          - accessories
          - accessorySets
          - models
          - projects
          - doors
          - cutPlans
          - cutMarks
          - quoteRevisions
          type: string
          x-spec-enum-id: a25eb92064e2c2e8
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
          nullable: true
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
      required:
      - id
      - kind
      - projectId
      - revision
    Upload:
      type: object
      properties:
        uri:
          type: string
          description: The API path of an immutable upload, such as `/uploads/<id>`.
          pattern: ^/uploads/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
      required:
      - uri
    UploadContent:
      type: object
      properties:
        uri:
          type: string
          description: The API path of an immutable upload, such as `/uploads/<id>`.
          pattern: ^/uploads/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
        dataUri:
          type: string
      required:
      - dataUri
      - uri
    UploadInput:
      type: object
      properties:
        base64:
          type: string
          description: A JPEG, PNG, WebP, GIF or AVIF file of up to 5 MB.
      required:
      - base64
    Workshop:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        address:
          type: string
          maxLength: 2000
        phone:
          type: string
          maxLength: 200
        bankDetails:
          type: string
          maxLength: 2000
        quoteTerms:
          type: string
          maxLength: 2000
        quoteValidityDays:
          type: integer
          maximum: 2147483647
          minimum: 0
        logoUri:
          type: string
          nullable: true
          description: The API path of an immutable upload, such as `/uploads/<id>`.
          pattern: ^/uploads/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
        id:
          type: string
          format: uuid
        currency:
          enum:
          - VND
          type: string
          x-spec-enum-id: 4d572ad46b3cb95b
        kerfMm:
          type: integer
          maximum: 50
          minimum: 0
        endTrimMm:
          type: integer
          maximum: 500
          minimum: 0
        wastePct:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        defaultMarginPct:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        labourPerM2:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
        vatPct:
          type: number
          format: double
          maximum: 100
          minimum: 0
        updatedAt:
          type: string
          format: date-time
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
      required:
      - address
      - bankDetails
      - currency
      - defaultMarginPct
      - endTrimMm
      - id
      - kerfMm
      - labourPerM2
      - logoUri
      - name
      - phone
      - quoteTerms
      - quoteValidityDays
      - revision
      - updatedAt
      - vatPct
      - wastePct
    WorkshopConflict:
      type: object
      properties:
        id:
          type: string
          format: uuid
        winner:
          enum:
          - sent
          - stored
          type: string
          x-spec-enum-id: e337bb399e37a107
        sent:
          $ref: '#/components/schemas/WorkshopInput'
        stored:
          allOf:
          - $ref: '#/components/schemas/Workshop'
          description: The version before this write.
      required:
      - id
      - sent
      - stored
      - winner
    WorkshopCreation:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        kerfMm:
          type: integer
          maximum: 50
          minimum: 0
      required:
      - kerfMm
      - name
    WorkshopEdit:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        address:
          type: string
          maxLength: 2000
        phone:
          type: string
          maxLength: 200
        bankDetails:
          type: string
          maxLength: 2000
        quoteTerms:
          type: string
          maxLength: 2000
        quoteValidityDays:
          type: integer
          maximum: 2147483647
          minimum: 0
        logoUri:
          type: string
          nullable: true
          description: The API path of an immutable upload, such as `/uploads/<id>`.
          pattern: ^/uploads/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
        id:
          type: string
          format: uuid
        currency:
          enum:
          - VND
          type: string
          x-spec-enum-id: 4d572ad46b3cb95b
        kerfMm:
          type: integer
          maximum: 50
          minimum: 0
        endTrimMm:
          type: integer
          maximum: 500
          minimum: 0
        wastePct:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        defaultMarginPct:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        labourPerM2:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
        vatPct:
          type: number
          format: double
          maximum: 100
          minimum: 0
        baseRevision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
          description: The record's revision when its form opened; null if new.
      required:
      - address
      - bankDetails
      - baseRevision
      - currency
      - defaultMarginPct
      - endTrimMm
      - id
      - kerfMm
      - labourPerM2
      - logoUri
      - name
      - phone
      - quoteTerms
      - quoteValidityDays
      - vatPct
      - wastePct
    WorkshopEditBatch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/WorkshopEdit'
      required:
      - records
    WorkshopEditReply:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/Workshop'
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/WorkshopConflict'
      required:
      - conflicts
      - records
      - revision
    WorkshopExport:
      type: object
      properties:
        systems:
          type: array
          items:
            $ref: '#/components/schemas/ProfileSystem'
        profiles:
          type: array
          items:
            $ref: '#/components/schemas/Profile'
        glassTypes:
          type: array
          items:
            $ref: '#/components/schemas/GlassType'
        accessories:
          type: array
          items:
            $ref: '#/components/schemas/Accessory'
        accessorySets:
          type: array
          items:
            $ref: '#/components/schemas/AccessorySet'
        models:
          type: array
          items:
            $ref: '#/components/schemas/DoorModel'
        projects:
          type: array
          items:
            $ref: '#/components/schemas/Project'
        doors:
          type: array
          items:
            $ref: '#/components/schemas/Door'
        cutPlans:
          type: array
          items:
            $ref: '#/components/schemas/CutPlan'
        cutMarks:
          type: array
          items:
            $ref: '#/components/schemas/CutMark'
        quoteRevisions:
          type: array
          items:
            $ref: '#/components/schemas/QuoteRevision'
        format:
          enum:
          - cuachuan-workshop
          type: string
          x-spec-enum-id: e265ddbb130743b0
        formatVersion:
          enum:
          - 1
          type: integer
          x-spec-enum-id: 5cbac499fd8bfedb
        exportedAt:
          type: string
          format: date-time
        workshop:
          $ref: '#/components/schemas/Workshop'
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        uploads:
          type: array
          items:
            $ref: '#/components/schemas/UploadContent'
      required:
      - accessories
      - accessorySets
      - cutMarks
      - cutPlans
      - doors
      - exportedAt
      - format
      - formatVersion
      - glassTypes
      - members
      - models
      - profiles
      - projects
      - quoteRevisions
      - systems
      - uploads
      - workshop
    WorkshopInput:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        address:
          type: string
          maxLength: 2000
        phone:
          type: string
          maxLength: 200
        bankDetails:
          type: string
          maxLength: 2000
        quoteTerms:
          type: string
          maxLength: 2000
        quoteValidityDays:
          type: integer
          maximum: 2147483647
          minimum: 0
        logoUri:
          type: string
          nullable: true
          description: The API path of an immutable upload, such as `/uploads/<id>`.
          pattern: ^/uploads/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
        id:
          type: string
          format: uuid
        currency:
          enum:
          - VND
          type: string
          x-spec-enum-id: 4d572ad46b3cb95b
        kerfMm:
          type: integer
          maximum: 50
          minimum: 0
        endTrimMm:
          type: integer
          maximum: 500
          minimum: 0
        wastePct:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        defaultMarginPct:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        labourPerM2:
          type: integer
          maximum: 1000000000000000
          minimum: 0
          format: int64
        vatPct:
          type: number
          format: double
          maximum: 100
          minimum: 0
      required:
      - address
      - bankDetails
      - currency
      - defaultMarginPct
      - endTrimMm
      - id
      - kerfMm
      - labourPerM2
      - logoUri
      - name
      - phone
      - quoteTerms
      - quoteValidityDays
      - vatPct
      - wastePct
    WorkshopList:
      type: object
      properties:
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        records:
          type: array
          items:
            $ref: '#/components/schemas/Workshop'
      required:
      - records
      - revision
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
      bearerFormat: JWT
