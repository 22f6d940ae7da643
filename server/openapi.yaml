openapi: 3.0.3
info:
  title: Ascent API
  version: 1.0.0
  description: >-
    Content, navigation and editing for the Ascent tower guide. Every error has the Error shape.
    Requests may carry unknown or read-only fields, which are ignored, so a record can be sent back
    as it was read. A content record in a response has all its fields; unset ones are null.
servers:
  - url: /
security: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Readiness
      responses:
        '200':
          description: The content snapshot and the graphs are loaded. PostgreSQL may be down.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        '503': { $ref: '#/components/responses/Error' }
    head:
      operationId: probeHealth
      summary: The status of GET, for reachability checks
      responses:
        '200': { description: Ready. }
        '503': { description: Still loading. }

  /content/{type}:
    parameters:
      - { $ref: '#/components/parameters/ContentType' }
    get:
      operationId: listPublishedRecords
      summary: Published records of one type
      responses:
        '200':
          description: The list, with an ETag, gzipped on request.
          content: { application/json: { schema: { $ref: '#/components/schemas/PublishedList' } } }
        '304':
          description: If-None-Match holds the current ETag.
        '404': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /live:
    get:
      operationId: watchChanges
      summary: WebSocket of public changes
      description: >-
        The server sends one message after each public change and nothing on connecting, so a
        client revalidates its cache after it reconnects.
      responses:
        '101':
          description: Each text message is a LiveMessage.
          content: { application/json: { schema: { $ref: '#/components/schemas/LiveMessage' } } }
        '400': { $ref: '#/components/responses/Error' }
        '403': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /files/{name}:
    parameters:
      - { name: name, in: path, required: true, schema: { type: string } }
    get:
      operationId: getFile
      summary: An uploaded image or PDF
      description: >-
        A PDF is public only while a public issue refers to it. An editor's token opens any PDF.
      security: [{}, { bearer: [] }]
      responses:
        '200':
          description: The file.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '206':
          description: The requested range.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '304':
          description: Not modified.
        '416':
          description: The range is outside the file.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
    head:
      operationId: getFileHeaders
      summary: The status and headers of GET
      security: [{}, { bearer: [] }]
      responses:
        default: { description: As for GET. }

  /navigate:
    post:
      operationId: navigate
      summary: Route between two places
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NavigateRequest' } } }
      responses:
        '200':
          description: RouteResult for drive and walk, TransitResult for transit.
          content: { application/json: { schema: { $ref: '#/components/schemas/NavigateResult' } } }
        '400': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/RetryLater' }
        '503': { $ref: '#/components/responses/Error' }

  /geocode:
    post:
      operationId: geocode
      summary: Places that match a typed name or address
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GeocodeRequest' } } }
      responses:
        '200':
          description: Best match first.
          content: { application/json: { schema: { $ref: '#/components/schemas/PlaceList' } } }
        '400': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/RetryLater' }
        '503': { $ref: '#/components/responses/Error' }

  /guide/levels/{level}:
    parameters:
      - { name: level, in: path, required: true, schema: { type: string } }
    get:
      operationId: getLevelPage
      summary: Guest page for a level
      responses:
        '200':
          description: A page in both languages, with published content only.
          content: { text/html: { schema: { type: string } } }
        '404':
          description: A page that says that nothing is published at this address.
          content: { text/html: { schema: { type: string } } }
        '503': { $ref: '#/components/responses/Error' }

  /guide/destinations/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    get:
      operationId: getDestinationPage
      summary: Guest page for a destination
      responses:
        '200':
          description: A page in both languages, with published content only.
          content: { text/html: { schema: { type: string } } }
        '404':
          description: A page that says that nothing is published at this address.
          content: { text/html: { schema: { type: string } } }
        '503': { $ref: '#/components/responses/Error' }

  /guide/restaurants/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    get:
      operationId: getRestaurantPage
      summary: Guest page for a restaurant
      responses:
        '200':
          description: A page in both languages, with published content only.
          content: { text/html: { schema: { type: string } } }
        '404':
          description: A page that says that nothing is published at this address.
          content: { text/html: { schema: { type: string } } }
        '503': { $ref: '#/components/responses/Error' }

  /guide/routes/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    get:
      operationId: getRoutePage
      summary: Guest page for an indoor route
      responses:
        '200':
          description: A page in both languages, with published content only.
          content: { text/html: { schema: { type: string } } }
        '404':
          description: A page that says that nothing is published at this address.
          content: { text/html: { schema: { type: string } } }
        '503': { $ref: '#/components/responses/Error' }

  /editor/login:
    post:
      operationId: signIn
      summary: Sign in
      description: >-
        The fifth consecutive failure, and every attempt in the 15 minutes after it, gets 423.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        '200':
          description: A session of 12 hours.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '423': { $ref: '#/components/responses/RetryLater' }
        '429': { $ref: '#/components/responses/RetryLater' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/logout:
    post:
      operationId: signOut
      summary: End the session of this token
      security: [{ bearer: [] }]
      responses:
        '204':
          description: The token is no longer valid.
        '401': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/me:
    get:
      operationId: getCurrentEditor
      summary: The signed-in editor
      security: [{ bearer: [] }]
      responses:
        '200':
          description: The account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Editor' } } }
        '401': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/password:
    post:
      operationId: changePassword
      summary: Change the password
      description: >-
        A wrong currentPassword gets 400 wrong_password and counts as a failed sign-in.
      security: [{ bearer: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChange' } } }
      responses:
        '200':
          description: A new session. Every earlier session of the account has ended.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '423': { $ref: '#/components/responses/RetryLater' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a single-use reset code
      description: >-
        The code has 8 letters and digits and is valid for 30 minutes.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResetRequest' } } }
      responses:
        '202':
          description: The same answer whether or not the account exists.
        '400': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/RetryLater' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set the password with a reset or invitation code
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResetConfirmation' } } }
      responses:
        '200':
          description: A new session. Earlier sessions have ended and the sign-in lock is cleared.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        '400': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/RetryLater' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/accounts:
    get:
      operationId: listAccounts
      summary: All accounts (admin)
      security: [{ bearer: [] }]
      responses:
        '200':
          description: Ordered by e-mail address.
          content: { application/json: { schema: { $ref: '#/components/schemas/EditorList' } } }
        '401': { $ref: '#/components/responses/Error' }
        '403': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
    post:
      operationId: inviteAccount
      summary: Invite an editor (admin)
      description: >-
        The invitation code is valid for 7 days at /editor/password-reset/confirm.
      security: [{ bearer: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvitationRequest' } } }
      responses:
        '201':
          description: The account, which has no password until its code is used.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invitation' } } }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '403': { $ref: '#/components/responses/Error' }
        '409': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/accounts/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    put:
      operationId: changeAccountRole
      summary: Change the role (admin)
      security: [{ bearer: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RoleChange' } } }
      responses:
        '200':
          description: The account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Editor' } } }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '403': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        '409': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeAccount
      summary: Remove an account (admin)
      security: [{ bearer: [] }]
      responses:
        '204':
          description: The account and its sessions are gone.
        '401': { $ref: '#/components/responses/Error' }
        '403': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        '409': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/summary:
    get:
      operationId: getSummary
      summary: Published and draft counts
      security: [{ bearer: [] }]
      responses:
        '200':
          description: One item for each content type.
          content: { application/json: { schema: { $ref: '#/components/schemas/Summary' } } }
        '401': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/attention:
    get:
      operationId: listAttentionItems
      summary: Gaps in the published content
      security: [{ bearer: [] }]
      responses:
        '200':
          description: On an empty installation, the set-up checklist.
          content: { application/json: { schema: { $ref: '#/components/schemas/AttentionList' } } }
        '401': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/content/{type}:
    parameters:
      - { $ref: '#/components/parameters/ContentType' }
    get:
      operationId: listRecords
      summary: All records of one type
      security: [{ bearer: [] }]
      responses:
        '200':
          description: Drafts included.
          content: { application/json: { schema: { $ref: '#/components/schemas/RecordList' } } }
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
    post:
      operationId: createRecord
      summary: Create a draft
      security: [{ bearer: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ContentRecord' } } }
      responses:
        '201':
          description: The new draft.
          content: { application/json: { schema: { $ref: '#/components/schemas/ContentRecord' } } }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        '409': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/content/{type}/{id}:
    parameters:
      - { $ref: '#/components/parameters/ContentType' }
      - { $ref: '#/components/parameters/Id' }
    get:
      operationId: getRecord
      summary: One record
      security: [{ bearer: [] }]
      responses:
        '200':
          description: The record.
          content: { application/json: { schema: { $ref: '#/components/schemas/ContentRecord' } } }
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
    put:
      operationId: updateRecord
      summary: Replace the fields of a record
      description: >-
        The body must carry the current version. An omitted optional field becomes unset.
      security: [{ bearer: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ContentRecord' } } }
      responses:
        '200':
          description: The saved record.
          content: { application/json: { schema: { $ref: '#/components/schemas/ContentRecord' } } }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        '409': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRecord
      summary: Delete a record
      security: [{ bearer: [] }]
      responses:
        '204':
          description: Deleted. Optional references to it are now unset.
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        '409': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/content/{type}/{id}/publish:
    parameters:
      - { $ref: '#/components/parameters/ContentType' }
      - { $ref: '#/components/parameters/Id' }
    post:
      operationId: publishRecord
      summary: Publish a record
      security: [{ bearer: [] }]
      responses:
        '200':
          description: The record.
          content: { application/json: { schema: { $ref: '#/components/schemas/ContentRecord' } } }
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        '409': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/content/{type}/{id}/unpublish:
    parameters:
      - { $ref: '#/components/parameters/ContentType' }
      - { $ref: '#/components/parameters/Id' }
    post:
      operationId: unpublishRecord
      summary: Return a record to draft
      security: [{ bearer: [] }]
      responses:
        '200':
          description: The record.
          content: { application/json: { schema: { $ref: '#/components/schemas/ContentRecord' } } }
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/content/{type}/{id}/references:
    parameters:
      - { $ref: '#/components/parameters/ContentType' }
      - { $ref: '#/components/parameters/Id' }
    get:
      operationId: listReferrers
      summary: Records that refer to a record
      security: [{ bearer: [] }]
      responses:
        '200':
          description: One item for each referring field, drafts included.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReferrerList' } } }
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/history:
    get:
      operationId: listHistory
      summary: Changes, newest first
      security: [{ bearer: [] }]
      parameters:
        - { name: type, in: query, schema: { $ref: '#/components/schemas/ContentType' } }
        - { name: recordId, in: query, schema: { type: string, format: uuid } }
        - {
            name: before,
            in: query,
            description: nextBefore of the previous page.,
            schema: { type: integer, minimum: 1 },
          }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 30 } }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/HistoryPage' } } }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/history/{id}/restore:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    post:
      operationId: restoreHistoryEntry
      summary: Restore an entry's snapshot
      description: >-
        An existing record keeps its published state. A deleted one returns as a draft with its
        former id. Optional references to records that no longer exist are unset.
      security: [{ bearer: [] }]
      responses:
        '200':
          description: The restored record.
          content: { application/json: { schema: { $ref: '#/components/schemas/ContentRecord' } } }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        '409': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/files:
    post:
      operationId: uploadFile
      summary: Upload an image or a PDF
      description: >-
        JPEG, PNG or WebP up to 20 MiB and 50 megapixels, stored as a resized JPEG without EXIF;
        or a PDF up to 200 MiB.
      security: [{ bearer: [] }]
      requestBody: { $ref: '#/components/requestBodies/Upload' }
      responses:
        '201':
          description: The stored file.
          content: { application/json: { schema: { $ref: '#/components/schemas/UploadedFile' } } }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '415': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
        '507': { $ref: '#/components/responses/Error' }

  /editor/imports/timetable:
    post:
      operationId: previewTimetableImport
      summary: Preview a timetable file
      description: >-
        CSV, pasted cells or xlsx, up to 2 MiB and 20 MiB unzipped.
      security: [{ bearer: [] }]
      requestBody: { $ref: '#/components/requestBodies/Upload' }
      responses:
        '200':
          description: The preview. Nothing is stored.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimetablePreview' } } }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '415': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/imports/holidays:
    post:
      operationId: previewHolidayImport
      summary: Preview a holiday file
      description: >-
        iCal, JSON or CSV, up to 2 MiB.
      security: [{ bearer: [] }]
      requestBody: { $ref: '#/components/requestBodies/Upload' }
      responses:
        '200':
          description: The preview. Nothing is stored.
          content: { application/json: { schema: { $ref: '#/components/schemas/HolidayPreview' } } }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '415': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

  /editor/imports/holidays/save:
    post:
      operationId: saveHolidayImport
      summary: Save previewed holidays in one transaction
      description: >-
        New dates are published. An existing date gains only a blank zh, or an en that equals zh.
      security: [{ bearer: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HolidayImport' } } }
      responses:
        '200':
          description: What changed.
          content: { application/json: { schema: { $ref: '#/components/schemas/HolidayImportResult' } } }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearer: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ContentType:
      { name: type, in: path, required: true, schema: { $ref: '#/components/schemas/ContentType' } }
    Id: { name: id, in: path, required: true, schema: { type: string } }

  requestBodies:
    Upload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file: { type: string, format: binary }

  responses:
    Error:
      description: See ErrorCode.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    RetryLater:
      description: See ErrorCode.
      headers:
        Retry-After: { description: Seconds to wait., required: true, schema: { type: integer } }
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }

  schemas:
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: 'Technical English. The app translates code instead.' }
        field: { type: string, description: 'A dotted path such as steps.2.text.en. Indexes start at 0.' }
    ErrorCode:
      type: string
      description: |
        - `malformed_request` (400) The body is not valid UTF-8 JSON or multipart data, or /live got no WebSocket handshake.
        - `required` (400) The field is missing or blank.
        - `too_long` (400) The text exceeds its maxLength.
        - `too_many` (400) The list exceeds its maxItems.
        - `out_of_range` (400) The number is outside its minimum or maximum.
        - `invalid_type` (400) The value has the wrong JSON type.
        - `invalid_format` (400) The value is not a valid date, time, colour, e-mail address, id or place.
        - `invalid_choice` (400) The value is not in the field's enum.
        - `invalid_character` (400) The text contains a NUL character.
        - `ends_before_start` (400) A notice's endsAt is not after its startsAt.
        - `reference_not_found` (400) The field names a record that does not exist.
        - `self_reference` (400) A route names itself as its step-free alternative.
        - `file_not_found` (400) The field is not the URL of an uploaded file of the right kind.
        - `password_too_short` (400) The new password has fewer than 12 characters.
        - `password_too_long` (400) The new password has more than 72 bytes.
        - `wrong_password` (400) currentPassword is wrong.
        - `invalid_code` (400) The reset or invitation code is wrong, used or expired.
        - `damaged_file` (400) The image cannot be decoded.
        - `invalid_credentials` (401) The e-mail address or the password is wrong.
        - `unauthorized` (401) The token is missing, invalid, expired or revoked.
        - `forbidden` (403) The call needs the admin role, or the origin is not allowed.
        - `not_found` (404) The path, content type, record, account or file does not exist.
        - `method_not_allowed` (405) The path does not accept this method.
        - `version_conflict` (409) The record changed after it was read.
        - `level_out_of_range` (409) A level is outside 1 to 118.
        - `level_range_reversed` (409) levelFrom is above levelTo.
        - `zone_overlap` (409) The range overlaps another lobby zone, drafts included.
        - `restaurant_limit` (409) Four restaurants are already published. The message names them.
        - `building_exists` (409) There is already a building record.
        - `holiday_exists` (409) There is already a holiday on that date.
        - `periodical_has_issues` (409) The periodical cannot be deleted while it has issues.
        - `email_exists` (409) An account already has that e-mail address.
        - `last_admin` (409) The only admin who can sign in cannot be removed or demoted.
        - `body_too_large` (413) The JSON body exceeds 256 KiB, or 4 KiB for accounts, navigate and geocode.
        - `file_too_large` (413) The file exceeds 20 MiB (image), 200 MiB (PDF), 2 MiB (import) or 20 MiB unzipped.
        - `image_too_large` (413) The image exceeds 50 megapixels, or 65,535 pixels on a side.
        - `unsupported_file_type` (415) The content of the file is not of an accepted type.
        - `account_locked` (423) Five sign-ins failed.
        - `rate_limited` (429) Too many requests from this IP address, or reset attempts for this e-mail address.
        - `internal_error` (500) A fault in the server. Any call can return it.
        - `not_ready` (503) The server is still loading.
        - `database_unavailable` (503) PostgreSQL cannot be reached.
        - `mail_not_configured` (503) SMTP_URL is unset, so no reset code can be sent.
        - `storage_full` (507) FILES_DIRECTORY has no space left.
      enum:
        - malformed_request
        - required
        - too_long
        - too_many
        - out_of_range
        - invalid_type
        - invalid_format
        - invalid_choice
        - invalid_character
        - ends_before_start
        - reference_not_found
        - self_reference
        - file_not_found
        - password_too_short
        - password_too_long
        - wrong_password
        - invalid_code
        - damaged_file
        - invalid_credentials
        - unauthorized
        - forbidden
        - not_found
        - method_not_allowed
        - version_conflict
        - level_out_of_range
        - level_range_reversed
        - zone_overlap
        - restaurant_limit
        - building_exists
        - holiday_exists
        - periodical_has_issues
        - email_exists
        - last_admin
        - body_too_large
        - file_too_large
        - image_too_large
        - unsupported_file_type
        - account_locked
        - rate_limited
        - internal_error
        - not_ready
        - database_unavailable
        - mail_not_configured
        - storage_full
    Health:
      type: object
      additionalProperties: false
      required: [status, database]
      properties:
        status: { type: string, enum: [ok] }
        database: { type: string, enum: [up, down] }
    LiveMessage:
      type: object
      additionalProperties: false
      required: [changedTypes]
      properties:
        changedTypes: { type: array, items: { $ref: '#/components/schemas/ContentType' } }

    # Content
    ContentType:
      type: string
      enum:
        [
          building,
          destinations,
          lobby-zones,
          routes,
          shuttle-lines,
          holidays,
          transport-points,
          restaurants,
          periodicals,
          issues,
          building-facts,
          notices,
        ]
    Text:
      description: Editors' text. A blank zh falls back to en.
      type: object
      additionalProperties: false
      required: [en]
      properties:
        en: { type: string, minLength: 1, maxLength: 200 }
        zh: { type: string, maxLength: 200 }
    LongText:
      type: object
      additionalProperties: false
      required: [en]
      properties:
        en: { type: string, minLength: 1, maxLength: 2000 }
        zh: { type: string, maxLength: 2000 }
    Name:
      description: Text from map data or an imported file. Either language can be blank.
      type: object
      additionalProperties: false
      required: [en, zh]
      properties:
        en: { type: string }
        zh: { type: string }
    Level: { type: integer, minimum: 1, maximum: 118 }
    Latitude: { type: number, minimum: -90, maximum: 90 }
    Longitude: { type: number, minimum: -180, maximum: 180 }
    Colour: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
    Reference:
      { type: string, nullable: true, description: The id of a route. A blank string is stored as null. }
    ImageUrl:
      {
        type: string,
        nullable: true,
        description: The url of an uploaded image. A blank string is stored as null.,
      }
    Point:
      type: object
      additionalProperties: false
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    RecordMetadata:
      description: Present in every record of a response. Only version is read from a request, by PUT.
      type: object
      properties: &metadata
        id: { type: string, format: uuid, readOnly: true }
        published: { type: boolean, readOnly: true }
        version: { type: integer, minimum: 1 }
        updatedAt: { type: string, format: date-time, readOnly: true }
    Building:
      description: At most one.
      type: object
      additionalProperties: false
      required: [id, published, updatedAt, name, address, lat, lng, walkEntrance, driveEntrance]
      properties:
        <<: *metadata
        name: { $ref: '#/components/schemas/Text' }
        address: { $ref: '#/components/schemas/Text' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        walkEntrance: { $ref: '#/components/schemas/Point' }
        driveEntrance: { $ref: '#/components/schemas/Point' }
        heroDayUrl: { $ref: '#/components/schemas/ImageUrl' }
        heroNightUrl: { $ref: '#/components/schemas/ImageUrl' }
    Destination:
      description: Ordered by level.
      type: object
      additionalProperties: false
      required: [id, published, updatedAt, kind, name, level]
      properties:
        <<: *metadata
        kind: { type: string, enum: [observation, dining, lobby_zone, parking, facility] }
        name: { $ref: '#/components/schemas/Text' }
        level: { $ref: '#/components/schemas/Level' }
        routeId: { $ref: '#/components/schemas/Reference' }
    LobbyZone:
      description: Ordered by level.
      type: object
      additionalProperties: false
      required: [id, published, updatedAt, name, levelFrom, levelTo, liftBank]
      properties:
        <<: *metadata
        name: { $ref: '#/components/schemas/Text' }
        levelFrom: { $ref: '#/components/schemas/Level' }
        levelTo: { $ref: '#/components/schemas/Level' }
        liftBank: { type: string, minLength: 1, maxLength: 50 }
        routeId: { $ref: '#/components/schemas/Reference' }
    Route:
      description: Ordered by English title. A new route may omit steps.
      type: object
      additionalProperties: false
      required: [id, published, updatedAt, title, startLabel, steps]
      properties:
        <<: *metadata
        title: { $ref: '#/components/schemas/Text' }
        startLabel: { $ref: '#/components/schemas/Text' }
        steps: { type: array, items: { $ref: '#/components/schemas/RouteStep' }, maxItems: 50 }
        stepFree: { type: boolean, default: false, description: The route has no stairs or escalators. }
        stepFreeRouteId: { $ref: '#/components/schemas/Reference' }
    RouteStep:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        order:
          type: integer
          description: >-
            In a response, the position in steps, from 1. A request's steps are sorted by order if
            each has one, and otherwise keep their positions.
        text: { $ref: '#/components/schemas/LongText' }
        imageUrl: { $ref: '#/components/schemas/ImageUrl' }
        floorLabel: { type: string, nullable: true, maxLength: 50 }
    ShuttleLine:
      description: Ordered by English name. A new line may omit departures.
      type: object
      additionalProperties: false
      required: [id, published, updatedAt, name, fromStop, toStop, departures]
      properties:
        <<: *metadata
        name: { $ref: '#/components/schemas/Text' }
        fromStop: { $ref: '#/components/schemas/Text' }
        toStop: { $ref: '#/components/schemas/Text' }
        tenantOnly: { type: boolean, default: true }
        departures:
          {
            type: array,
            items: { $ref: '#/components/schemas/Departure' },
            maxItems: 1500,
            description: 'Stored without duplicates, by day type and time.',
          }
    Departure:
      type: object
      additionalProperties: false
      required: [dayType, time]
      properties:
        dayType: { $ref: '#/components/schemas/DayType' }
        time:
          {
            type: string,
            pattern: '^([01][0-9]|2[0-7]):[0-5][0-9]$',
            description: 00:00 to 27:59 of the service day.,
          }
    DayType:
      type: string
      enum: [weekday, saturday, sunday_holiday]
    Holiday:
      description: Ordered by date.
      type: object
      additionalProperties: false
      required: [id, published, updatedAt, date, name]
      properties:
        <<: *metadata
        date: { type: string, format: date }
        name: { $ref: '#/components/schemas/Text' }
    TransportPoint:
      description: Ordered by English name.
      type: object
      additionalProperties: false
      required: [id, published, updatedAt, mode, name, lat, lng, walkMinutes]
      properties:
        <<: *metadata
        mode: { type: string, enum: [rail, bus, ferry, taxi, walk] }
        name: { $ref: '#/components/schemas/Text' }
        lines: { type: array, items: { $ref: '#/components/schemas/Text' }, maxItems: 100 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        walkMinutes: { type: integer, minimum: 0, maximum: 1440 }
    Restaurant:
      description: Ordered by sortOrder. At most four are published.
      type: object
      additionalProperties: false
      required: [id, published, updatedAt, name, cuisine, hours, phone]
      properties:
        <<: *metadata
        name: { $ref: '#/components/schemas/Text' }
        cuisine: { $ref: '#/components/schemas/Text' }
        hours: { $ref: '#/components/schemas/Text' }
        phone: { type: string, minLength: 1, maxLength: 50 }
        photoUrl: { $ref: '#/components/schemas/ImageUrl' }
        level: { type: integer, minimum: 1, maximum: 118, default: 101 }
        routeFromValetId: { $ref: '#/components/schemas/Reference' }
        routeFromLobbyId: { $ref: '#/components/schemas/Reference' }
        sortOrder: { type: integer, minimum: 0, maximum: 1000000, default: 0 }
    Periodical:
      description: Ordered by sortOrder.
      type: object
      additionalProperties: false
      required: [id, published, updatedAt, title]
      properties:
        <<: *metadata
        title: { $ref: '#/components/schemas/Text' }
        sortOrder: { type: integer, minimum: 0, maximum: 1000000, default: 0 }
    Issue:
      description: Newest first. Public only while its periodical is.
      type: object
      additionalProperties: false
      required: [id, published, updatedAt, periodicalId, title, issueDate, pdfUrl, sizeBytes]
      properties:
        <<: *metadata
        periodicalId: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/Text' }
        issueDate: { type: string, format: date }
        coverUrl: { $ref: '#/components/schemas/ImageUrl' }
        pdfUrl: { type: string, description: 'The url of an uploaded PDF.' }
        sizeBytes: { type: integer, readOnly: true, description: The size of the PDF. }
    BuildingFact:
      description: Ordered by level. Ranges may nest.
      type: object
      additionalProperties: false
      required: [id, published, updatedAt, levelFrom, levelTo, use, colour]
      properties:
        <<: *metadata
        levelFrom: { $ref: '#/components/schemas/Level' }
        levelTo: { $ref: '#/components/schemas/Level' }
        use: { $ref: '#/components/schemas/Text' }
        colour: { $ref: '#/components/schemas/Colour' }
    Notice:
      description: Most recently changed first. The client applies startsAt and endsAt.
      type: object
      additionalProperties: false
      required: [id, published, updatedAt, title, body, severity]
      properties:
        <<: *metadata
        title: { $ref: '#/components/schemas/Text' }
        body: { $ref: '#/components/schemas/LongText' }
        severity: { type: string, enum: [info, warning, critical] }
        startsAt: { type: string, format: date-time, nullable: true }
        endsAt: { type: string, format: date-time, nullable: true }
        suspendedLineIds: { type: array, items: { type: string, format: uuid }, maxItems: 100 }
    ContentRecord:
      description: A record of the type that the path names.
      anyOf:
        - $ref: '#/components/schemas/Building'
        - $ref: '#/components/schemas/Destination'
        - $ref: '#/components/schemas/LobbyZone'
        - $ref: '#/components/schemas/Route'
        - $ref: '#/components/schemas/ShuttleLine'
        - $ref: '#/components/schemas/Holiday'
        - $ref: '#/components/schemas/TransportPoint'
        - $ref: '#/components/schemas/Restaurant'
        - $ref: '#/components/schemas/Periodical'
        - $ref: '#/components/schemas/Issue'
        - $ref: '#/components/schemas/BuildingFact'
        - $ref: '#/components/schemas/Notice'
    PublishedList:
      type: object
      additionalProperties: false
      required: [updatedAt, items]
      properties:
        updatedAt:
          {
            type: string,
            format: date-time,
            description: 'The last public change to the type, deletions included.',
          }
        items: { type: array, items: { $ref: '#/components/schemas/ContentRecord' } }
    RecordList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ContentRecord' } }

    # Editing
    Summary:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TypeSummary' } }
    TypeSummary:
      type: object
      additionalProperties: false
      required: [type, publishedCount, draftCount]
      properties:
        type: { $ref: '#/components/schemas/ContentType' }
        publishedCount: { type: integer }
        draftCount: { type: integer }
    ReferrerList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Referrer' } }
    Referrer:
      description: label is the record's name, title or use.
      type: object
      additionalProperties: false
      required: [type, recordId, label, field]
      properties:
        type: { $ref: '#/components/schemas/ContentType' }
        recordId: { type: string, format: uuid }
        label: { $ref: '#/components/schemas/Text' }
        field: { type: string }
    AttentionList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttentionItem' } }
    AttentionItem:
      description: type is where the fix is made. Only transit_feed_expired has none.
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/AttentionCode' }
        type: { $ref: '#/components/schemas/ContentType' }
        recordId: { type: string, format: uuid }
        label: { $ref: '#/components/schemas/Text' }
        field: { type: string }
        levelFrom: { $ref: '#/components/schemas/Level' }
        levelTo: { $ref: '#/components/schemas/Level' }
        count: { type: integer }
        date: { type: string, format: date }
    AttentionCode:
      type: string
      description: |
        - `nothing_published` The type has no public record. Not reported for restaurants or notices.
        - `no_hotel_zone` No published zone covers levelFrom to levelTo (102 to 118).
        - `levels_unserved` No published zone or destination serves levelFrom to levelTo.
        - `too_few_restaurants` count restaurants are published, fewer than four.
        - `holidays_ending` The last published holiday, on date, is past or within 60 days.
        - `route_unset` field of the published record (recordId, label) names no route.
        - `route_unpublished` field of the published record (recordId, label) names a draft route.
        - `route_without_steps` The published route (recordId, label) has no steps.
        - `missing_chinese` The published record (recordId, label) has a blank zh; field is the first.
        - `transit_feed_expired` The GTFS feed's last service day, date, is past.
      enum:
        - nothing_published
        - no_hotel_zone
        - levels_unserved
        - too_few_restaurants
        - holidays_ending
        - route_unset
        - route_unpublished
        - route_without_steps
        - missing_chinese
        - transit_feed_expired
    HistoryPage:
      type: object
      additionalProperties: false
      required: [items, nextBefore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HistoryEntry' } }
        nextBefore: { type: integer, nullable: true, description: Null on the last page. }
    HistoryEntry:
      description: snapshot is the record after the change or, for delete, before it.
      type: object
      additionalProperties: false
      required: [id, type, recordId, label, action, editorEmail, createdAt, snapshot]
      properties:
        id: { type: integer }
        type: { $ref: '#/components/schemas/ContentType' }
        recordId: { type: string, format: uuid }
        label: { $ref: '#/components/schemas/Text' }
        action:
          {
            type: string,
            enum: [create, update, publish, unpublish, delete, restore, unlink],
            description: unlink is the removal of a reference to a deleted record.,
          }
        editorEmail: { type: string }
        createdAt: { type: string, format: date-time }
        snapshot: { $ref: '#/components/schemas/ContentRecord' }
    UploadedFile:
      type: object
      additionalProperties: false
      required: [url, sizeBytes]
      properties:
        url: { type: string, pattern: '^/files/' }
        sizeBytes: { type: integer }
    TimetablePreview:
      type: object
      additionalProperties: false
      required: [departures, errors]
      properties:
        departures: { type: array, items: { $ref: '#/components/schemas/Departure' } }
        errors: { type: array, items: { $ref: '#/components/schemas/ImportError' } }
    HolidayPreview:
      type: object
      additionalProperties: false
      required: [holidays, errors]
      properties:
        holidays: { type: array, items: { $ref: '#/components/schemas/ImportedHoliday' } }
        errors: { type: array, items: { $ref: '#/components/schemas/ImportError' } }
    ImportedHoliday:
      type: object
      additionalProperties: false
      required: [date, name]
      properties:
        date: { type: string, format: date }
        name: { $ref: '#/components/schemas/Name' }
    ImportError:
      type: object
      additionalProperties: false
      required: [row, code, message]
      properties:
        row: { type: integer, description: 'From 1, or 0 for the whole file.' }
        code: { $ref: '#/components/schemas/ImportErrorCode' }
        message: { type: string }
        value: { type: string, description: 'The offending cell.' }
    ImportErrorCode:
      type: string
      description: |
        - `unsupported_format` The file is not in a format that can be imported.
        - `invalid_encoding` The text is not UTF-8.
        - `damaged_file` The file is damaged or truncated, or the row has an unclosed quotation mark.
        - `table_too_large` The table has more than 5,000 rows, 100 columns or 50,000 cells.
        - `header_not_found` No header row names the day types, the day and time columns, or the date column.
        - `unknown_day_type` value is not a weekday, Saturday or Sunday/holiday label.
        - `missing_day_type` The time in value has no day type.
        - `invalid_time` value is not a time from 00:00 to 27:59.
        - `multiple_directions` The file holds the directions, lines or stops in value.
        - `repeated_day_type` Two columns or tables have the day type in value.
        - `multiple_sheets` Each sheet in value holds a timetable.
        - `too_many_departures` There are more departures than the limit in value.
        - `no_departures` The file has no times.
        - `invalid_date` value is not a date.
        - `missing_name` The holiday on the date in value has no name.
        - `recurring_event` The calendar event in value repeats.
        - `event_too_long` The calendar event in value lasts more than 7 days.
        - `no_holidays` The file has no holidays.
      enum:
        - unsupported_format
        - invalid_encoding
        - damaged_file
        - table_too_large
        - header_not_found
        - unknown_day_type
        - missing_day_type
        - invalid_time
        - multiple_directions
        - repeated_day_type
        - multiple_sheets
        - too_many_departures
        - no_departures
        - invalid_date
        - missing_name
        - recurring_event
        - event_too_long
        - no_holidays
    HolidayImport:
      type: object
      additionalProperties: false
      required: [holidays]
      properties:
        holidays: { type: array, items: { $ref: '#/components/schemas/ImportedHoliday' }, maxItems: 1000 }
    HolidayImportResult:
      type: object
      additionalProperties: false
      required: [createdCount, updatedCount, unchangedCount]
      properties:
        createdCount: { type: integer }
        updatedCount: { type: integer }
        unchangedCount: { type: integer }

    # Accounts
    Role:
      type: string
      enum: [editor, admin]
    NewPassword: { type: string, minLength: 12, description: At most 72 bytes of UTF-8. }
    Editor:
      type: object
      additionalProperties: false
      required: [id, email, role, invited, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string, format: email, maxLength: 254 }
        role: { $ref: '#/components/schemas/Role' }
        invited: { type: boolean, description: 'True until the first password is set.' }
        createdAt: { type: string, format: date-time }
    EditorList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Editor' } }
    Session:
      type: object
      additionalProperties: false
      required: [token, expiresAt, editor]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        editor: { $ref: '#/components/schemas/Editor' }
    Credentials:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string, format: email, maxLength: 254 }
        password: { type: string }
    PasswordChange:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    ResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, format: email, maxLength: 254 }
    ResetConfirmation:
      type: object
      additionalProperties: false
      required: [email, code, newPassword]
      properties:
        email: { type: string, format: email, maxLength: 254 }
        code: { type: string, description: 'Case and spaces are ignored.' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    InvitationRequest:
      type: object
      additionalProperties: false
      required: [email, role]
      properties:
        email: { type: string, format: email, maxLength: 254 }
        role: { $ref: '#/components/schemas/Role' }
    Invitation:
      type: object
      additionalProperties: false
      required: [editor, code]
      properties:
        editor: { $ref: '#/components/schemas/Editor' }
        code:
          {
            type: string,
            nullable: true,
            description: 'Null when the code was mailed. Otherwise the admin passes it on.',
          }
    RoleChange:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }

    # Navigation
    GeocodeRequest:
      type: object
      additionalProperties: false
      required: [query]
      properties:
        query: { type: string, minLength: 1, maxLength: 200 }
    PlaceList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Place' } }
    Place:
      type: object
      additionalProperties: false
      required: [name, lat, lng]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        district: { $ref: '#/components/schemas/Name' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    NavigateRequest:
      type: object
      additionalProperties: false
      required: [start, destination, mode]
      properties:
        start: { $ref: '#/components/schemas/TripEnd' }
        destination: { $ref: '#/components/schemas/TripEnd' }
        mode: { type: string, enum: [drive, walk, transit] }
        stepFree: { type: boolean }
        departAt: { type: string, format: date-time, description: For transit. Defaults to now. }
    TripEnd:
      description: 'Exactly one of: lat with lng, address, or tower set to true.'
      type: object
      additionalProperties: false
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        address: { type: string, maxLength: 200 }
        tower: { type: boolean }
    NavigateResult:
      oneOf:
        - $ref: '#/components/schemas/RouteResult'
        - $ref: '#/components/schemas/TransitResult'
    RouteResult:
      description: reason is present when route is null; start and destination for an end given as an address.
      type: object
      additionalProperties: false
      required: [route]
      properties:
        route: { $ref: '#/components/schemas/StreetRoute' }
        reason: { $ref: '#/components/schemas/NoRouteReason' }
        start: { $ref: '#/components/schemas/Place' }
        destination: { $ref: '#/components/schemas/Place' }
    NoRouteReason:
      type: string
      enum:
        [
          no_street_data,
          no_tower,
          address_not_found,
          start_too_far,
          destination_too_far,
          not_connected,
          no_step_free_route,
        ]
    StreetRoute:
      type: object
      nullable: true
      additionalProperties: false
      required: [polyline, distanceMeters, durationSeconds, hasToll, steps]
      properties:
        polyline: { type: string, description: 'An encoded polyline of precision 5.' }
        distanceMeters: { type: number }
        durationSeconds: { type: number }
        hasToll: { type: boolean }
        steps: { type: array, items: { $ref: '#/components/schemas/StreetStep' } }
    StreetStep:
      description: lat and lng are where the maneuver happens; distanceMeters is what follows it.
      type: object
      additionalProperties: false
      required: [maneuver, street, distanceMeters, lat, lng]
      properties:
        maneuver: { $ref: '#/components/schemas/Maneuver' }
        street: { $ref: '#/components/schemas/Name' }
        distanceMeters: { type: number }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        heading:
          {
            type: string,
            enum: [north, northeast, east, southeast, south, southwest, west, northwest],
            description: For depart.,
          }
        exitNumber: { type: integer, description: 'For roundabout.' }
    Maneuver:
      type: string
      enum:
        [
          depart,
          straight,
          slight_left,
          left,
          sharp_left,
          slight_right,
          right,
          sharp_right,
          u_turn,
          keep_left,
          keep_right,
          roundabout,
          stairs,
          escalator,
          lift,
          arrive,
        ]
    TransitResult:
      description: reason is present when there is no itinerary.
      type: object
      additionalProperties: false
      required: [itineraries]
      properties:
        itineraries: { type: array, items: { $ref: '#/components/schemas/Itinerary' } }
        reason: { $ref: '#/components/schemas/NoItineraryReason' }
        start: { $ref: '#/components/schemas/Place' }
        destination: { $ref: '#/components/schemas/Place' }
    NoItineraryReason:
      type: string
      enum:
        [
          no_feed,
          feed_expired,
          no_service,
          no_tower,
          address_not_found,
          no_street_data,
          start_too_far,
          destination_too_far,
        ]
    Itinerary:
      type: object
      additionalProperties: false
      required: [departAt, arriveAt, durationSeconds, transferCount, legs]
      properties:
        departAt: { type: string, format: date-time }
        arriveAt: { type: string, format: date-time }
        durationSeconds: { type: number }
        transferCount: { type: integer }
        legs: { type: array, items: { $ref: '#/components/schemas/Leg' } }
    Leg:
      type: object
      additionalProperties: false
      required:
        [
          mode,
          lines,
          from,
          to,
          departAt,
          arriveAt,
          waitSeconds,
          durationSeconds,
          distanceMeters,
          stopCount,
          polyline,
        ]
      properties:
        mode: { type: string, enum: [walk, rail, tram, bus, ferry, cable] }
        lines:
          {
            type: array,
            items: { $ref: '#/components/schemas/TransitLine' },
            description: Every line that serves the leg.,
          }
        from: { $ref: '#/components/schemas/Stop' }
        to: { $ref: '#/components/schemas/Stop' }
        departAt: { type: string, format: date-time }
        arriveAt: { type: string, format: date-time }
        waitSeconds: { type: number }
        durationSeconds: { type: number }
        distanceMeters: { type: number }
        stopCount: { type: integer }
        headwaySeconds: { type: number }
        polyline: { type: string, description: 'An encoded polyline of precision 5.' }
    Stop:
      description: name is blank at a bare coordinate.
      type: object
      additionalProperties: false
      required: [name, lat, lng]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    TransitLine:
      description: name is what a rider calls the line.
      type: object
      additionalProperties: false
      required: [shortName, name, headsign, departAt, durationSeconds]
      properties:
        shortName: { type: string }
        name: { $ref: '#/components/schemas/Name' }
        colour: { $ref: '#/components/schemas/Colour' }
        textColour: { $ref: '#/components/schemas/Colour' }
        headsign: { $ref: '#/components/schemas/Name' }
        departAt: { type: string, format: date-time }
        durationSeconds: { type: number }
        headwaySeconds: { type: number }
