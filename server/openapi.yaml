openapi: 3.0.3
info:
  title: Stowbook API
  version: 1.0.0
  description: |
    Accounts, shared collections, sync and photos for the Stowbook app.

    Every failure has an `Error` body. A private collection is 404 to non-members, and a role that
    is too low is 403. String lengths count Unicode code points. Properties named `timestamp` or
    `serverTime` are milliseconds since the Unix epoch.

    The server does not validate the body of an operation marked `x-skip-body-validation` against
    its schema: the handler streams it, or validates each element separately.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report readiness
      security: []
      responses:
        '200':
          description: PostgreSQL is reachable. Without Redis, `status` is `degraded`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and email a verification code
      description: |
        Fails with 409 `email_taken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/signin:
    post:
      operationId: signIn
      summary: Sign in with a password
      description: |
        Fails with 401 `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/code/request:
    post:
      operationId: requestCode
      summary: Email a six-digit code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailRequest' }
      responses:
        '204':
          description: The same for known and unknown emails.
        default: { $ref: '#/components/responses/Error' }
  /auth/code/verify:
    post:
      operationId: verifyCode
      summary: Verify an email, or sign in, with a code
      description: |
        With the token of the account that has this email, it verifies the email and keeps the
        session. Otherwise it signs in, and creates the account if needed. Fails with 401
        `invalid_code`.
      security:
        - {}
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyCodeRequest' }
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/signout:
    post:
      operationId: signOut
      summary: End the current session
      responses:
        '204':
          description: The session has ended.
        default: { $ref: '#/components/responses/Error' }
  /account:
    get:
      operationId: getAccount
      summary: Get the signed-in user
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAccount
      summary: Change the display name
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateAccountRequest' }
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Delete the account and the collections that it owns
      responses:
        '204':
          description: The account is deleted.
        default: { $ref: '#/components/responses/Error' }
  /account/password:
    put:
      operationId: setPassword
      summary: Set the password and end the other sessions
      description: |
        A missing or wrong `currentPassword` is 400 `validation_failed` on that field.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SetPasswordRequest' }
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /collections:
    get:
      operationId: listCollections
      summary: List the collections that the user is a member of
      responses:
        '200':
          description: The collections, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CollectionList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCollection
      summary: Create a collection
      description: |
        A repeated request returns the existing collection. The ID of a deleted collection, or of
        one that the user is not a member of, is 404.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateCollectionRequest' }
      responses:
        '201':
          description: The collection.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Collection' }
        default: { $ref: '#/components/responses/Error' }
  /collections/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateCollection
      summary: Set the visibility (ADMIN)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateCollectionRequest' }
      responses:
        '200':
          description: The collection.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Collection' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCollection
      summary: Delete a collection (OWNER)
      responses:
        '204':
          description: The collection is deleted.
        default: { $ref: '#/components/responses/Error' }
  /collections/{id}/changes:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: pullChanges
      summary: Get the rows that changed after a version (members and public viewers)
      parameters:
        - name: since
          in: query
          description: The `version` of the previous response; 0 when absent.
          schema: { type: integer, format: int64, minimum: 0 }
      responses:
        '200':
          description: One page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Changes' }
        default: { $ref: '#/components/responses/Error' }
  /sync:
    post:
      operationId: pushEdits
      summary: Apply queued edits, in order
      description: |
        A malformed or forbidden edit is rejected alone, and the response is still 200.
      x-skip-body-validation: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: One result for each edit, in the same order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default: { $ref: '#/components/responses/Error' }
  /collections/{id}/trash:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listTrash
      summary: List the restorable items and containers (members)
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page, most recently deleted first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrashPage' }
        default: { $ref: '#/components/responses/Error' }
  /collections/{id}/activity:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listActivity
      summary: List the applied edits, grouped by batch (members)
      parameters:
        - name: itemId
          in: query
          description: Limits the list to the edits of one item.
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page, most recent first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ActivityPage' }
        default: { $ref: '#/components/responses/Error' }
  /collections/{id}/members:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMembers
      summary: List the members (members)
      responses:
        '200':
          description: The members, highest role first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberList' }
        default: { $ref: '#/components/responses/Error' }
  /collections/{id}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/UserId'
    patch:
      operationId: updateMember
      summary: Change a member's role (ADMIN)
      description: |
        The owner's role changes only through a transfer of ownership.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateMemberRequest' }
      responses:
        '200':
          description: The membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeMember
      summary: Remove a member (ADMIN), or leave with your own user ID
      description: |
        The owner can neither leave nor be removed.
      responses:
        '204':
          description: The membership has ended.
        default: { $ref: '#/components/responses/Error' }
  /collections/{id}/ownership:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: transferOwnership
      summary: Make another member the owner (OWNER)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TransferOwnershipRequest' }
      responses:
        '200':
          description: The collection, in which the previous owner is now ADMIN.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Collection' }
        default: { $ref: '#/components/responses/Error' }
  /collections/{id}/invites:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listCollectionInvites
      summary: List the pending invites of a collection (ADMIN)
      responses:
        '200':
          description: The invites, most recent first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InviteList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInvite
      summary: Invite an email address (ADMIN)
      description: |
        Inviting the same address again renews its pending invite. Fails with 409
        `already_member`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailRequest' }
      responses:
        '201':
          description: The invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
        default: { $ref: '#/components/responses/Error' }
  /invites:
    get:
      operationId: listInvites
      summary: List the pending invites to the user's email
      description: |
        Fails with 403 `email_not_verified`.
      responses:
        '200':
          description: The invites, most recent first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InviteList' }
        default: { $ref: '#/components/responses/Error' }
  /invites/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: revokeInvite
      summary: Revoke a pending invite (ADMIN)
      responses:
        '204':
          description: The invite is revoked.
        default: { $ref: '#/components/responses/Error' }
  /invites/{id}/accept:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: acceptInvite
      summary: Join the collection with the READ role
      responses:
        '200':
          description: The collection.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Collection' }
        default: { $ref: '#/components/responses/Error' }
  /invites/{id}/decline:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: declineInvite
      summary: Decline an invite
      responses:
        '204':
          description: The invite is declined.
        default: { $ref: '#/components/responses/Error' }
  /explore:
    get:
      operationId: exploreCollections
      summary: Search the public collections by name
      parameters:
        - name: q
          in: query
          description: A substring of the name. Case and accents are ignored.
          allowEmptyValue: true
          schema: { type: string, maxLength: 200 }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page, in name order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExplorePage' }
        default: { $ref: '#/components/responses/Error' }
  /items/{id}/photos:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: uploadPhoto
      summary: Add a photo to an item (WRITE)
      description: |
        A repeated `publicId` returns the existing photo. Fails with 413 `payload_too_large`, 415
        `unsupported_media_type`, or 409 `limit_exceeded` when the item has 10 photos.
      x-skip-body-validation: true
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '201':
          description: The photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadedPhoto' }
        default: { $ref: '#/components/responses/Error' }
  /media/{publicId}:
    parameters:
      - $ref: '#/components/parameters/PublicId'
    get:
      operationId: getMedia
      summary: Get a photo (the same access as its item)
      parameters:
        - name: size
          in: query
          schema: { $ref: '#/components/schemas/MediaSize' }
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /collections/{id}/backup:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: downloadBackup
      summary: Stream a ZIP of the fields, containers, items and photos (ADMIN)
      responses:
        '200':
          description: The archive.
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /backups:
    post:
      operationId: restoreBackup
      summary: Restore a backup as a new private collection
      description: |
        Creates everything or nothing. Fails with 400 `validation_failed` naming `file` when the
        archive is foreign, damaged, newer or holds an invalid row, and with 413 `payload_too_large`.
        Once the file has arrived, the restore continues even if the client disconnects.
      x-skip-body-validation: true
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/BackupUpload' }
      responses:
        '201':
          description: The new collection.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Collection' }
        default: { $ref: '#/components/responses/Error' }
  /ws:
    get:
      operationId: connectWebSocket
      summary: Receive change notifications
      description: |
        Each message is one JSON text frame: a `ClientMessage` or a `ServerMessage`. The first
        message is `authenticate`, which the server answers with `ready`. Notifications can be lost,
        so the client pulls after each `ready` and also polls.

        Close codes: 4400 malformed or late message, 4401 session ended, 4429 too many sockets for
        the user. After any code but 4401, the client reconnects with backoff.
      security: []
      responses:
        '101':
          description: The connection is upgraded.
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      {
        name: id,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
    UserId:
      {
        name: userId,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
    PublicId:
      {
        name: publicId,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 2000 }
  responses:
    Error:
      description: A failure. A 429 has a `Retry-After` header, in seconds.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    ErrorCode:
      type: string
      enum:
        [
          validation_failed,
          invalid_credentials,
          invalid_code,
          session_expired,
          email_taken,
          email_not_verified,
          already_member,
          already_exists,
          forbidden,
          not_found,
          unknown_route,
          container_cycle,
          rate_limited,
          limit_exceeded,
          payload_too_large,
          unsupported_media_type,
          storage_full,
          unavailable,
          internal_error,
        ]
    FieldErrors:
      description: A message for the user, keyed by the name of each invalid field.
      type: object
      additionalProperties: { type: string }
      x-go-type-skip-optional-pointer: true
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fieldErrors: { $ref: '#/components/schemas/FieldErrors' }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok, degraded] }
    Email:
      description: Trimmed, and compared case-insensitively. At most 254 characters.
      type: string
    Password:
      description: At least 8 characters, and at most 72 bytes of UTF-8.
      type: string
    DisplayName:
      description: Not blank.
      type: string
      maxLength: 80
    AppearanceName:
      type: string
      pattern: '^[a-z0-9-]{1,40}$'
    User:
      type: object
      required:
        [
          id,
          email,
          displayName,
          emailVerified,
          hasPassword,
          requiresCurrentPassword,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName:
          description: Empty until the user of an account that a code created sets it.
          type: string
        emailVerified: { type: boolean }
        hasPassword: { type: boolean }
        requiresCurrentPassword:
          description: False without a password, and in a session that a code started, until it sets one.
          type: boolean
        createdAt: { type: string, format: date-time }
    Session:
      type: object
      required: [token, user, isNewAccount, passwordCleared]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        isNewAccount: { type: boolean }
        passwordCleared:
          description: A code sign-in to an unverified account removed its password and other sessions.
          type: boolean
    SignUpRequest:
      type: object
      required: [email, password, displayName]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string }
    EmailRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    VerifyCodeRequest:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string }
    UpdateAccountRequest:
      type: object
      required: [displayName]
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
    SetPasswordRequest:
      type: object
      required: [newPassword]
      properties:
        currentPassword: { type: string }
        newPassword: { $ref: '#/components/schemas/Password' }
    Role:
      type: string
      enum: [OWNER, ADMIN, WRITE, READ]
    Collection:
      type: object
      required:
        [
          id,
          name,
          description,
          icon,
          color,
          isPublic,
          itemCount,
          ownerDisplayName,
          role,
          version,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        icon: { type: string }
        color: { type: string }
        isPublic: { type: boolean }
        itemCount: { type: integer }
        ownerDisplayName: { type: string }
        role:
          description: Null for a non-member.
          allOf: [{ $ref: '#/components/schemas/Role' }]
          nullable: true
        version: { type: integer, format: int64 }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    CollectionList:
      type: object
      required: [collections]
      properties:
        collections:
          type: array
          items: { $ref: '#/components/schemas/Collection' }
    CreateCollectionRequest:
      description: The defaults are an empty description, the icon `archive` and the color `blue`.
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 80 }
        description: { type: string, maxLength: 1000 }
        icon: { $ref: '#/components/schemas/AppearanceName' }
        color: { $ref: '#/components/schemas/AppearanceName' }
    UpdateCollectionRequest:
      type: object
      required: [isPublic]
      properties:
        isPublic: { type: boolean }
    PublicCollection:
      type: object
      required:
        [
          id,
          name,
          description,
          icon,
          color,
          itemCount,
          ownerDisplayName,
          coverPhotoIds,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        icon: { type: string }
        color: { type: string }
        itemCount: { type: integer }
        ownerDisplayName: { type: string }
        coverPhotoIds:
          description: The `publicId` of up to four photos.
          type: array
          items: { type: string, format: uuid }
    ExplorePage:
      type: object
      required: [collections, nextCursor]
      properties:
        collections:
          type: array
          items: { $ref: '#/components/schemas/PublicCollection' }
        nextCursor:
          description: Null on the last page.
          type: string
          nullable: true
    Member:
      type: object
      required: [userId, displayName, email, role, addedAt]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        addedAt: { type: string, format: date-time }
    MemberList:
      type: object
      required: [members]
      properties:
        members:
          type: array
          items: { $ref: '#/components/schemas/Member' }
    UpdateMemberRequest:
      type: object
      required: [role]
      properties:
        role: { type: string, enum: [ADMIN, WRITE, READ] }
    TransferOwnershipRequest:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    InviteStatus:
      type: string
      enum: [pending, accepted, declined, revoked, expired]
    Invite:
      type: object
      required:
        [
          id,
          collectionId,
          collectionName,
          collectionIcon,
          collectionColor,
          email,
          inviterDisplayName,
          status,
          createdAt,
          expiresAt,
        ]
      properties:
        id: { type: string, format: uuid }
        collectionId: { type: string, format: uuid }
        collectionName: { type: string }
        collectionIcon: { type: string }
        collectionColor: { type: string }
        email: { type: string }
        inviterDisplayName: { type: string }
        status: { $ref: '#/components/schemas/InviteStatus' }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    InviteList:
      type: object
      required: [invites]
      properties:
        invites:
          type: array
          items: { $ref: '#/components/schemas/Invite' }
    Container:
      type: object
      required: [id, parentId, name, note, sortIndex]
      properties:
        id: { type: string, format: uuid }
        parentId: { type: string, format: uuid, nullable: true }
        name: { type: string }
        note: { type: string }
        sortIndex: { type: integer }
    FieldType:
      type: string
      enum: [string, number, date]
    TextCase:
      type: string
      enum: [none, upper, lower, title]
    FieldFormat:
      type: object
      required: [prefix, suffix, decimals, thousandsSep, datePattern, textCase]
      properties:
        prefix: { type: string }
        suffix: { type: string }
        decimals: { type: integer }
        thousandsSep: { type: boolean }
        datePattern: { type: string }
        textCase: { $ref: '#/components/schemas/TextCase' }
    Field:
      type: object
      required:
        [
          id,
          label,
          type,
          mandatory,
          showInList,
          searchable,
          membersOnly,
          isCount,
          showTotal,
          isDueDate,
          format,
          order,
        ]
      properties:
        id: { type: string, format: uuid }
        label: { type: string }
        type: { $ref: '#/components/schemas/FieldType' }
        mandatory: { type: boolean }
        showInList: { type: boolean }
        searchable: { type: boolean }
        membersOnly: { type: boolean }
        isCount: { type: boolean }
        showTotal: { type: boolean }
        isDueDate: { type: boolean }
        format: { $ref: '#/components/schemas/FieldFormat' }
        order: { type: integer }
    Photo:
      type: object
      required: [publicId, width, height, order]
      properties:
        publicId: { type: string, format: uuid }
        width: { type: integer }
        height: { type: integer }
        order: { type: integer }
    Item:
      type: object
      required: [id, containerId, name, description, values, tags, photos]
      properties:
        id: { type: string, format: uuid }
        containerId: { type: string, format: uuid, nullable: true }
        name: { type: string }
        description: { type: string }
        values:
          description: Keyed by field ID. A date is `yyyy-MM-dd`; an empty value has no key.
          type: object
          additionalProperties:
            oneOf: [{ type: string }, { type: number, format: double }]
          x-go-type: json.RawMessage
        tags:
          description: Sorted.
          type: array
          items: { type: string }
        photos:
          description: Sorted by `order`, then by `publicId`.
          type: array
          items: { $ref: '#/components/schemas/Photo' }
        createdBy:
          description: Members only. Null after the author deletes their account.
          type: string
          format: uuid
          nullable: true
        updatedAt:
          description: Members only.
          type: string
          format: date-time
    Tombstone:
      type: object
      required: [id, deleted]
      properties:
        id: { type: string, format: uuid }
        deleted: { type: boolean, enum: [true] }
    Changes:
      type: object
      required:
        [
          collection,
          containers,
          fields,
          items,
          version,
          hasMore,
          epoch,
          serverTime,
        ]
      properties:
        collection: { $ref: '#/components/schemas/Collection' }
        containers:
          type: array
          items:
            oneOf:
              - $ref: '#/components/schemas/Container'
              - $ref: '#/components/schemas/Tombstone'
            x-go-type: any
        fields:
          type: array
          items:
            oneOf:
              - $ref: '#/components/schemas/Field'
              - $ref: '#/components/schemas/Tombstone'
            x-go-type: any
        items:
          type: array
          items:
            oneOf:
              - $ref: '#/components/schemas/Item'
              - $ref: '#/components/schemas/Tombstone'
            x-go-type: any
        version:
          description: The next `since`.
          type: integer
          format: int64
        hasMore: { type: boolean }
        epoch:
          description: Changes when the database is restored from a backup.
          type: string
        serverTime: { type: integer, format: int64 }
    EntityType:
      type: string
      enum: [collection, container, field, item, photo]
    Operation:
      type: string
      enum: [create, update, delete, restore, increment]
    Change:
      type: object
      required: [value, timestamp]
      properties:
        value:
          description: Null clears the value. For an `increment`, the delta.
          nullable: true
        timestamp: { type: integer, format: int64 }
    Edit:
      type: object
      required: [id, collectionId, entityType, entityId, operation]
      properties:
        id: { type: string, format: uuid }
        collectionId: { type: string, format: uuid }
        batchId:
          description: Shared by the edits of one user action.
          type: string
          format: uuid
        entityType: { $ref: '#/components/schemas/EntityType' }
        entityId: { type: string, format: uuid }
        operation: { $ref: '#/components/schemas/Operation' }
        changes:
          description: Keyed by a property name, `values.<fieldId>`, `tags.<tag>` or `deleteMode`.
          type: object
          additionalProperties: { $ref: '#/components/schemas/Change' }
    PushRequest:
      type: object
      required: [edits]
      properties:
        edits:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/Edit' }
          x-go-type: '[]json.RawMessage'
    EditResult:
      type: object
      required: [id, status]
      properties:
        id:
          description: The `id` of the edit; empty when it had none.
          type: string
        status: { type: string, enum: [applied, rejected] }
        version:
          description: Applied edits only. A pull that reaches this version contains the edit.
          type: integer
          format: int64
        droppedKeys:
          description: Applied edits only. The keys that name a deleted field.
          type: array
          items: { type: string }
        targetDeleted:
          description: The edit merged into a deleted row.
          type: boolean
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fieldErrors: { $ref: '#/components/schemas/FieldErrors' }
    PushResponse:
      type: object
      required: [results, epoch, serverTime]
      properties:
        results:
          type: array
          items: { $ref: '#/components/schemas/EditResult' }
        epoch:
          description: Changes when the database is restored from a backup.
          type: string
        serverTime: { type: integer, format: int64 }
    TrashEntry:
      type: object
      required:
        [
          type,
          id,
          name,
          deletedAt,
          expiresAt,
          deletedByDisplayName,
          parentName,
          itemCount,
          containerCount,
        ]
      properties:
        type: { type: string, enum: [item, container] }
        id: { type: string, format: uuid }
        name: { type: string }
        deletedAt: { type: string, format: date-time }
        expiresAt:
          description: The time after which the row is purged.
          type: string
          format: date-time
        deletedByDisplayName:
          description: Null after the user deletes their account.
          type: string
          nullable: true
        parentName:
          description: The container that held the row; null at the root.
          type: string
          nullable: true
        itemCount:
          description: The items that restoring a container brings back; 0 for an item.
          type: integer
        containerCount:
          description: The descendants that restoring a container brings back; 0 for an item.
          type: integer
    TrashPage:
      type: object
      required: [entries, nextCursor]
      properties:
        entries:
          type: array
          items: { $ref: '#/components/schemas/TrashEntry' }
        nextCursor:
          description: Null on the last page.
          type: string
          nullable: true
    ActivityChange:
      type: object
      required: [key, previousValue, value]
      properties:
        key:
          description: A key of an edit's `changes`.
          type: string
        previousValue:
          description: Null when it was empty, and when the action has several edits.
          nullable: true
        value:
          description: Null when it is now empty.
          nullable: true
    ActivitySubject:
      description: An edited entity; for a photo, its item.
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name:
          description: The name after the edit. Empty once the entity is purged.
          type: string
    ActivityAction:
      description: The edits of one batch that have the same entity type and operation.
      type: object
      required: [entityType, operation, count, subjects, changes]
      properties:
        entityType: { $ref: '#/components/schemas/EntityType' }
        operation: { $ref: '#/components/schemas/Operation' }
        count:
          description: The number of edits.
          type: integer
        subjects:
          description: The subjects of the first three edits.
          type: array
          items: { $ref: '#/components/schemas/ActivitySubject' }
        changes:
          description: The changes that all the edits share, without those of deleted fields.
          type: array
          items: { $ref: '#/components/schemas/ActivityChange' }
    ActivityEntry:
      description: One user action. With `itemId`, one edit.
      type: object
      required: [id, authorId, authorDisplayName, createdAt, actions]
      properties:
        id:
          description: The ID of the first edit.
          type: string
          format: uuid
        authorId:
          description: Null after the author deletes their account.
          type: string
          format: uuid
          nullable: true
        authorDisplayName: { type: string, nullable: true }
        createdAt:
          description: The time at which the server received the first edit.
          type: string
          format: date-time
        actions:
          type: array
          items: { $ref: '#/components/schemas/ActivityAction' }
    ActivityPage:
      type: object
      required: [entries, containerNames, nextCursor]
      properties:
        entries:
          type: array
          items: { $ref: '#/components/schemas/ActivityEntry' }
        containerNames:
          description: The names of the containers that the changes name, by ID, unless they are purged.
          type: object
          additionalProperties: { type: string }
        nextCursor:
          description: Null on the last page.
          type: string
          nullable: true
    MediaSize:
      type: string
      enum: [original, thumbnail]
    PhotoUpload:
      type: object
      required: [publicId, file]
      properties:
        publicId: { type: string, format: uuid }
        order: { type: integer }
        file: { type: string, format: binary }
    UploadedPhoto:
      allOf:
        - $ref: '#/components/schemas/Photo'
        - type: object
          required: [version]
          properties:
            version:
              description: A pull that reaches this collection version includes the upload.
              type: integer
              format: int64
    BackupUpload:
      type: object
      required: [file]
      properties:
        id:
          description: The ID of the new collection, sent before `file`. With it, a repeated request makes no duplicate.
          type: string
          format: uuid
        file: { type: string, format: binary }
    AuthenticateMessage:
      type: object
      required: [type, token]
      properties:
        type: { type: string, enum: [authenticate] }
        token: { type: string }
    WatchMessage:
      description: Replaces the set of watched public collections. A member's own collections are always watched.
      type: object
      required: [type, collectionIds]
      properties:
        type: { type: string, enum: [watch] }
        collectionIds:
          type: array
          maxItems: 20
          items: { type: string, format: uuid }
    ClientMessage:
      oneOf:
        - $ref: '#/components/schemas/AuthenticateMessage'
        - $ref: '#/components/schemas/WatchMessage'
    CollectionChangedMessage:
      description: The content, members, invites or visibility of a collection changed, or it was deleted.
      type: object
      required: [type, collectionId, version]
      properties:
        type: { type: string, enum: [collection_changed] }
        collectionId: { type: string, format: uuid }
        version: { type: integer, format: int64 }
    AccountMessage:
      description: The socket is authenticated, or the user's list of collections or invites changed.
      type: object
      required: [type]
      properties:
        type:
          { type: string, enum: [ready, collections_changed, invites_changed] }
    ServerMessage:
      oneOf:
        - $ref: '#/components/schemas/CollectionChangedMessage'
        - $ref: '#/components/schemas/AccountMessage'
