openapi: 3.0.3
info:
  title: Querent API
  version: 1.0.0
  description: |
    The contract between the Querent app and its server. The Go handler interfaces and the app's
    types are generated from this file, and the server validates every request against it.

    Errors are RFC 9457 problem documents with a stable `code`. An operation can set
    `x-max-body-bytes` (default 65536), `x-timeout-seconds` (default 30), `x-rate-limit-exempt`, and
    `x-compute-intensive`, which refuses the request with 503 when the server is at capacity.

    `security: [{ bearerAuth: [] }]` requires a session token, and `[{ bearerAuth: [] }, {}]` accepts
    one; an invalid token gives 401 in both cases. `x-feature` names the flag that gates an operation
    by the request's `region` and `language`, with 403 `feature_not_allowed` or `feature_not_configured`.

paths:
  # ---- Operations ----

  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is serving requests.
      x-rate-limit-exempt: true
      responses:
        "200":
          description: The process is alive.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Problem" }

  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the process can reach its database.
      x-rate-limit-exempt: true
      responses:
        "200":
          description: The process can take traffic.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Problem" }

  # ---- Search ----

  /search:
    post:
      operationId: search
      summary: Rank pages for a query and compose a cited overview.
      x-max-body-bytes: 14680064
      security: [{ bearerAuth: [] }, {}]
      parameters:
        - $ref: "#/components/parameters/ClientTime"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SearchRequest" }
      responses:
        "200":
          description: One page of results.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SearchResponse" }
        default: { $ref: "#/components/responses/Problem" }

  /suggestions:
    post:
      operationId: suggest
      summary: Complete a partial query from titles, headings and questions in the index.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SuggestionsRequest" }
      responses:
        "200":
          description: Up to 8 completions, best first. Empty for fewer than 2 characters.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SuggestionsResponse" }
        default: { $ref: "#/components/responses/Problem" }

  # ---- Stored images ----

  /images/{id}:
    get:
      operationId: getImage
      summary: Get a thumbnail, site icon, product picture or song cover.
      x-rate-limit-exempt: true
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, pattern: "^[0-9a-f]{32}$" }
      responses:
        "200":
          description: A JPEG or PNG file. The content of an id never changes.
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Problem" }

  # ---- Accounts, history and flags ----

  /flags:
    get:
      operationId: listFlags
      summary: List the feature flags and what this server has configured.
      responses:
        "200":
          description: Every flag.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FlagsResponse" }
        default: { $ref: "#/components/responses/Problem" }

  /auth/token:
    post:
      operationId: createSession
      summary: Exchange an authorization code for a session token.
      description: |
        The app gets the code from the HTML pages at `GET /auth/authorize`, which take the OAuth 2.0
        parameters `response_type=code`, `client_id=querent`, `redirect_uri=querent://auth`, `state`,
        `code_challenge` and `code_challenge_method=S256`, and optionally `ui_locales` and `theme`
        (`light` or `dark`). A code is single-use; an unusable one gives 400 `invalid_grant`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SessionRequest" }
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Problem" }

  /auth/session:
    delete:
      operationId: deleteSession
      summary: Sign out by revoking the request's token.
      security: [{ bearerAuth: [] }]
      responses:
        "204": { description: The token is revoked. }
        default: { $ref: "#/components/responses/Problem" }

  /me:
    get:
      operationId: getUser
      summary: Return the signed-in user.
      security: [{ bearerAuth: [] }]
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Problem" }
    patch:
      operationId: updateUser
      summary: Change the fields that the request contains.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/UserUpdate" }
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: deleteUser
      summary: Delete the account with all its data and sessions.
      security: [{ bearerAuth: [] }]
      responses:
        "204": { description: No row refers to the user. }
        default: { $ref: "#/components/responses/Problem" }

  /me/export:
    get:
      operationId: exportUserData
      summary: Return everything that the server stores about the user.
      security: [{ bearerAuth: [] }]
      responses:
        "200":
          description: The user's data.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/UserExport" }
        default: { $ref: "#/components/responses/Problem" }

  /history:
    get:
      operationId: listHistory
      summary: List the user's searches, newest first.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "#/components/parameters/ClientTime"
        - { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        "200":
          description: Up to 200 entries.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/HistoryPage" }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: deleteHistory
      summary: Delete the searches and the AI Mode messages in a time range.
      description: Both bounds are inclusive. A request that may be replayed must send `until`.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "#/components/parameters/ClientTime"
        - name: since
          in: query
          description: Defaults to the beginning of the history.
          schema: { type: string, format: date-time }
        - name: until
          in: query
          description: Defaults to now.
          schema: { type: string, format: date-time }
      responses:
        "204": { description: The rows are deleted. }
        default: { $ref: "#/components/responses/Problem" }

  /history/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: putHistoryEntry
      summary: Record a search that `POST /search` did not run, such as a song or Lens search.
      description: Writes nothing when `saveHistory` is off or the id was used before.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "#/components/parameters/ClientTime"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/HistoryEntryRequest" }
      responses:
        "204": { description: The request is processed. }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: deleteHistoryEntry
      summary: Delete one search.
      security: [{ bearerAuth: [] }]
      responses:
        "204": { description: The user has no entry with this id. }
        default: { $ref: "#/components/responses/Problem" }

  # ---- AI Mode ----

  /threads:
    get:
      operationId: listThreads
      summary: List the user's stored threads, most recently updated first.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "#/components/parameters/ClientTime"
      responses:
        "200":
          description: Every stored thread.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ThreadsResponse" }
        default: { $ref: "#/components/responses/Problem" }

  /threads/examples:
    get:
      operationId: listExamplePrompts
      summary: List prompts that this server's index can answer.
      parameters:
        - { name: language, in: query, required: true, schema: { $ref: "#/components/schemas/Language" } }
      responses:
        "200":
          description: A few prompts. Empty when nothing is indexed.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ExamplePromptsResponse" }
        default: { $ref: "#/components/responses/Problem" }

  /threads/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    delete:
      operationId: deleteThread
      summary: Delete a stored thread with its messages.
      security: [{ bearerAuth: [] }]
      responses:
        "204": { description: The thread is deleted. A thread that the user does not have gives 404. }
        default: { $ref: "#/components/responses/Problem" }

  /threads/{id}/messages:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: listMessages
      summary: List the messages of a stored thread, oldest first.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "#/components/parameters/ClientTime"
      responses:
        "200":
          description: Every message of the thread.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MessagesResponse" }
        default: { $ref: "#/components/responses/Problem" }
    post:
      operationId: streamAnswer
      summary: Stream the answer to the last question of a thread.
      description: |
        The thread is stored when the user is signed in and saves history. Another user's thread or
        message id gives 404.
      security: [{ bearerAuth: [] }, {}]
      x-feature: ai_mode
      x-max-body-bytes: 15728640
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/AnswerRequest" }
      responses:
        "200":
          description: |
            Server-Sent Events with JSON data: `links` (LinksEvent), any number of `delta`
            (DeltaEvent), then `done` (Message) or `error` (Problem). A second `links` event before
            the first `delta` replaces the first.
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: "#/components/responses/Problem" }

  /image-generations:
    post:
      operationId: generateImage
      summary: Create an image from a prompt, or edit a photo. The server stores nothing.
      security: [{ bearerAuth: [] }, {}]
      x-feature: image_create
      x-max-body-bytes: 14680064
      x-timeout-seconds: 180
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ImageGenerationRequest" }
      responses:
        "200":
          description: |
            Server-Sent Events with JSON data: `progress` (ProgressEvent) every second, then `done`
            (GeneratedImage) or `error` (Problem).
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: "#/components/responses/Problem" }

  # ---- Feed ----

  /feed:
    get:
      operationId: getFeed
      summary: List the cards of the followed interests, best first, or the latest ones for an anonymous user.
      x-feature: feed
      security: [{ bearerAuth: [] }, {}]
      parameters:
        - { name: cursor, in: query, schema: { type: string, maxLength: 16384 } }
        - { name: region, in: query, schema: { $ref: "#/components/schemas/Region" } }
        - { name: language, in: query, schema: { $ref: "#/components/schemas/Language" } }
      responses:
        "200":
          description: Up to 20 cards.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FeedPage" }
        default: { $ref: "#/components/responses/Problem" }

  /feed/{id}/dismiss:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: "#/components/schemas/SerialId" } }
    post:
      operationId: dismissCard
      summary: Hide a card and lower its interest's weight by 0.1. Repeating the request changes nothing.
      security: [{ bearerAuth: [] }]
      parameters:
        - name: interestId
          in: query
          description: The interest under which the card was shown, for a story in several feeds.
          schema: { $ref: "#/components/schemas/SerialId" }
      responses:
        "204": { description: The card is hidden. }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: restoreCard
      summary: Undo a dismissal.
      security: [{ bearerAuth: [] }]
      responses:
        "204": { description: The card is not hidden. }
        default: { $ref: "#/components/responses/Problem" }

  /interests:
    get:
      operationId: listInterests
      summary: List the interests by name.
      security: [{ bearerAuth: [] }, {}]
      responses:
        "200":
          description: Every interest.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/InterestList" }
        default: { $ref: "#/components/responses/Problem" }

  /interests/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: "#/components/schemas/SerialId" } }
    put:
      operationId: updateInterest
      summary: Follow an interest with weight 1, or unfollow it.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/InterestUpdate" }
      responses:
        "200":
          description: The updated interest.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Interest" }
        default: { $ref: "#/components/responses/Problem" }

  # ---- Lens ----

  /lens:
    post:
      operationId: analyzePhoto
      summary: Search with a photo, identify its subject, translate its text or solve its problem.
      description: |
        A bad image is refused with `image_too_large`, `image_dimensions_too_large`,
        `unsupported_image` or `corrupt_image`. The photo is not stored.
      x-feature: lens
      x-compute-intensive: true
      x-max-body-bytes: 10551296
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/LensRequest" }
      responses:
        "200":
          description: The result of the requested mode.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/LensResult" }
        default: { $ref: "#/components/responses/Problem" }

  /lens/transforms:
    post:
      operationId: transformPhoto
      summary: Apply an effect to a photo. Edits by prompt go through `/images/generations`.
      x-feature: photo_transform
      x-compute-intensive: true
      x-max-body-bytes: 10551296
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/TransformRequest" }
      responses:
        "200":
          description: The changed photo.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TransformedPhoto" }
        default: { $ref: "#/components/responses/Problem" }

  # ---- Translation ----

  /translation-languages:
    get:
      operationId: listTranslationLanguages
      summary: List what Translate mode can translate.
      responses:
        "200":
          description: The languages, by code.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TranslationSupport" }
        default: { $ref: "#/components/responses/Problem" }

  # ---- Songs ----

  /song:
    post:
      operationId: identifySong
      summary: Identify a song from a hum or from music that is playing nearby.
      description: |
        A bad clip is refused with `empty_audio`, `unsupported_audio` or `audio_too_long`. The clip
        is not stored.
      x-feature: song
      x-compute-intensive: true
      x-max-body-bytes: 10551296
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/SongRequest" }
      responses:
        "200":
          description: The closest songs, best first. Only a confidence of 0.5 or more is a match.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SongResponse" }
        default: { $ref: "#/components/responses/Problem" }

  # ---- Voice ----

  /transcriptions:
    post:
      operationId: transcribeAudio
      summary: Turn a spoken question into text.
      description: |
        A clip without speech gives an empty text. A bad clip is refused with `empty_audio`,
        `unsupported_audio` or `audio_too_long`, and a failure of the configured transcription
        server gives `transcription_failed`. The clip is not stored.
      x-feature: voice
      x-compute-intensive: true
      x-max-body-bytes: 10551296
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/TranscriptionRequest" }
      responses:
        "200":
          description: The words that were spoken.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Transcription" }
        default: { $ref: "#/components/responses/Problem" }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ClientTime:
      name: X-Client-Time
      in: header
      description: |
        The device's clock at the moment of sending. With it, every history time in the request and
        the response is in the device's clock, and the server corrects for the difference.
      schema: { type: string, format: date-time }

  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: "#/components/schemas/Problem" }

  schemas:
    # ---- Common ----

    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code:
          type: string
          description: Stable identifier of the cause, such as `invalid_request` or `rate_limited`.
        detail: { type: string }
        field:
          type: string
          description: The request field that caused the error.

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    Region:
      type: string
      description: ISO 3166-1 alpha-2 code or UN M.49 area code.
      pattern: "^([A-Za-z]{2}|[0-9]{3})$"

    Language:
      type: string
      description: BCP 47 language tag.
      maxLength: 35
      pattern: "^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$"

    InputType:
      type: string
      enum: [text, voice, image, video, hum]

    # ---- Search ----

    SearchRequest:
      type: object
      required: [query, inputType, region, language]
      properties:
        query:
          type: string
          description: 1 to 2,000 characters after trimming.
        inputType: { $ref: "#/components/schemas/InputType" }
        imageBase64:
          type: string
          description: A photo of at most 10 MB.
        region: { $ref: "#/components/schemas/Region" }
        language: { $ref: "#/components/schemas/Language" }
        entryId:
          type: string
          format: uuid
          description: Idempotency key of the history entry.
        createdAt:
          type: string
          format: date-time
          description: When the user submitted a search that was queued. Defaults to now.
        skipHistory:
          type: boolean
          description: Write no history entry, whatever the user's `saveHistory` is on the server.
        offset:
          type: integer
          minimum: 0
          maximum: 200
          description: The `nextOffset` of the previous page.

    SearchResponse:
      type: object
      required: [results]
      properties:
        overview: { $ref: "#/components/schemas/Overview" }
        results:
          type: array
          items: { $ref: "#/components/schemas/ResultItem" }
        nextOffset:
          type: integer
          description: Present when another page of results exists.
        correction:
          type: string
          description: A respelled query to offer. The results are always for the query as typed.
        missingWords:
          type: array
          description: Up to three words of the query that no result contains. Absent beside an overview or a correction.
          items: { type: string }
        indexSummary: { $ref: "#/components/schemas/IndexSummary" }
        solution: { $ref: "#/components/schemas/Solution" }

    IndexSummary:
      type: object
      description: What this server has indexed. Present when a search has no results.
      required: [pageCount, sites, exampleQueries]
      properties:
        pageCount: { type: integer }
        sites:
          type: array
          description: Names of the largest sites.
          items: { type: string }
        exampleQueries:
          type: array
          items: { type: string }

    Overview:
      type: object
      required: [id, query, text, citations, generatedAt]
      properties:
        id: { type: string }
        query: { type: string }
        text:
          type: string
          description: |
            Plain text. Each sentence is followed by a space and `[n]`, a 1-based index into
            `citations`. Steps are separate lines that start with `1. `, `2. ` and so on.
        citations:
          type: array
          minItems: 1
          description: The `snippet` of a citation is the quoted passage.
          items: { $ref: "#/components/schemas/ResultItem" }
        generatedAt: { type: string, format: date-time }

    ResultItem:
      type: object
      required: [id, title, url, snippet, source, spamScore, isVerifiedBusiness]
      properties:
        id: { type: string }
        title: { type: string }
        url: { type: string }
        snippet: { type: string }
        snippetMatches:
          type: array
          description: The parts of `snippet` that match the query.
          items: { $ref: "#/components/schemas/TextRange" }
        source:
          type: string
          description: The site's name, or its host when it has none.
        spamScore: { type: number, format: double, minimum: 0, maximum: 1 }
        isVerifiedBusiness: { type: boolean }
        phone:
          type: string
          description: The server sends it only for a verified business.
        business: { $ref: "#/components/schemas/Business" }
        iconUrl:
          type: string
          description: Path of the site icon, relative to the API address.
        imageUrl:
          type: string
          description: Path of the page's thumbnail, relative to the API address.
        publishedAt: { type: string, format: date-time }
        matchType: { $ref: "#/components/schemas/MatchType" }
        offer: { $ref: "#/components/schemas/Offer" }

    Business:
      type: object
      required: [name, hasPhone]
      properties:
        name: { type: string }
        category: { type: string }
        address: { type: string }
        hasPhone:
          type: boolean
          description: True when the listing has a number, also when that number is withheld.

    TextRange:
      type: object
      description: A half-open range of UTF-16 code units.
      required: [start, end]
      properties:
        start: { type: integer }
        end: { type: integer }

    SuggestionsRequest:
      type: object
      required: [query, region, language]
      properties:
        query: { type: string, maxLength: 2000 }
        region: { $ref: "#/components/schemas/Region" }
        language: { $ref: "#/components/schemas/Language" }

    SuggestionsResponse:
      type: object
      required: [suggestions]
      properties:
        suggestions:
          type: array
          maxItems: 8
          items: { type: string }

    # ---- Accounts, history and flags ----

    FeatureKey:
      type: string
      enum: [ai_mode, regenerate, image_create, photo_transform, lens, translate, homework, identify, song, voice, live, feed]

    FeatureFlag:
      type: object
      description: In each list `*` allows all. A language matches its variants, so `en` allows `en-GB`.
      required: [key, allowedRegions, allowedLanguages, isConfigured]
      properties:
        key: { $ref: "#/components/schemas/FeatureKey" }
        allowedRegions:
          type: array
          items: { type: string }
        allowedLanguages:
          type: array
          items: { type: string }
        isConfigured:
          type: boolean
          description: False when the server lacks a component that the feature needs.
        configuredLanguages:
          type: array
          description: Present when the feature's component supports only these languages.
          items: { type: string }

    FlagsResponse:
      type: object
      required: [flags, isSignInConfigured]
      properties:
        flags:
          type: array
          items: { $ref: "#/components/schemas/FeatureFlag" }
        isSignInConfigured: { type: boolean }

    SessionRequest:
      type: object
      description: A new account takes `region`, `language` and `saveHistory`; an existing one keeps its own.
      required: [code, codeVerifier, redirectUri, region, language]
      properties:
        code: { type: string, maxLength: 200 }
        codeVerifier: { type: string, pattern: "^[A-Za-z0-9._~-]{43,128}$" }
        redirectUri: { type: string, maxLength: 2000 }
        region: { $ref: "#/components/schemas/Region" }
        language: { $ref: "#/components/schemas/Language" }
        saveHistory:
          type: boolean
          description: Defaults to true.
          x-go-type-skip-optional-pointer: false

    Session:
      type: object
      required: [token, expiresAt, user]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        user: { $ref: "#/components/schemas/User" }

    User:
      type: object
      required: [id, email, displayName, region, language, saveHistory, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string }
        region: { $ref: "#/components/schemas/Region" }
        language: { $ref: "#/components/schemas/Language" }
        saveHistory: { type: boolean }
        createdAt: { type: string, format: date-time }

    UserUpdate:
      type: object
      properties:
        displayName: { type: string, maxLength: 80, pattern: "\\S" }
        region: { $ref: "#/components/schemas/Region" }
        language: { $ref: "#/components/schemas/Language" }
        saveHistory: { type: boolean, x-go-type-skip-optional-pointer: false }

    UserExport:
      type: object
      required: [exportedAt, user, data]
      properties:
        exportedAt: { type: string, format: date-time }
        user: { $ref: "#/components/schemas/User" }
        data:
          type: object
          description: One property per kind of data, such as `history`.
          additionalProperties: true

    SearchEntry:
      type: object
      required: [id, query, inputType, createdAt, deviceOnly]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        query: { type: string }
        inputType: { $ref: "#/components/schemas/InputType" }
        createdAt: { type: string, format: date-time }
        deviceOnly: { type: boolean }

    HistoryEntryRequest:
      type: object
      required: [query, inputType]
      properties:
        query:
          type: string
          description: 1 to 2,000 characters after trimming.
        inputType: { $ref: "#/components/schemas/InputType" }
        createdAt:
          type: string
          format: date-time
          description: Defaults to now.

    HistoryPage:
      type: object
      required: [entries]
      properties:
        entries:
          type: array
          items: { $ref: "#/components/schemas/SearchEntry" }
        nextCursor: { type: string }

    # ---- AI Mode ----

    Thread:
      type: object
      required: [id, userId, title, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        title:
          type: string
          description: The start of the first question.
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    ThreadsResponse:
      type: object
      required: [threads]
      properties:
        threads:
          type: array
          items: { $ref: "#/components/schemas/Thread" }

    ExamplePromptsResponse:
      type: object
      required: [prompts]
      properties:
        prompts:
          type: array
          items: { type: string }

    MessageRole:
      type: string
      enum: [user, assistant]

    MessageStatus:
      type: string
      description: The server returns only `done` messages. The app tracks the other states.
      enum: [pending, streaming, done, failed]

    AnswerKind:
      type: string
      description: |
        `quoted`: every cited sentence is copied from its link. `generated`: written by the chat
        model. `solution`: computed by the solver. `none`: nothing relevant is indexed.
      enum: [quoted, generated, solution, none]

    Message:
      type: object
      required: [id, threadId, role, text, links, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        role: { $ref: "#/components/schemas/MessageRole" }
        text:
          type: string
          description: |
            Plain text from the user, Markdown without links or images from the assistant. `[n]` is
            a 1-based index into `links`.
        links:
          type: array
          description: The `snippet` of a cited link is the passage that supports the answer.
          items: { $ref: "#/components/schemas/ResultItem" }
        status: { $ref: "#/components/schemas/MessageStatus" }
        createdAt: { type: string, format: date-time }
        kind: { $ref: "#/components/schemas/AnswerKind" }
        subject:
          type: string
          description: What the thread is about after this answer. Send it back with the message.
        relatedQuestions:
          type: array
          items: { type: string }
        canContinue:
          type: boolean
          description: True when the answer stopped early, at a sentence boundary.
        isStored:
          type: boolean
          description: True when the server keeps this message and those sent with it.

    MessagesResponse:
      type: object
      required: [messages]
      properties:
        messages:
          type: array
          items: { $ref: "#/components/schemas/Message" }

    RequestMessage:
      type: object
      required: [id, role, text]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: "#/components/schemas/MessageRole" }
        text:
          type: string
          maxLength: 20000
          description: The question to answer has 1 to 2,000 characters, or none when it has a photo.
        imageBase64:
          type: string
          description: A photo of at most 10 MB. Only the newest one is read, and none is stored.
        subject: { type: string, maxLength: 500 }
        links:
          type: array
          maxItems: 20
          description: Stored with a message that the server has not seen, such as a seeding overview.
          items: { $ref: "#/components/schemas/ResultItem" }
        isStored:
          type: boolean
          description: The message is context only, so that a deleted message is not stored again.

    AnswerAction:
      type: string
      description: |
        For `answer`, the default, `messages` ends with the question. For `regenerate`, which needs
        its flag, and `continue`, it ends with the answer to replace or to continue.
      enum: [answer, regenerate, continue]

    AnswerRequest:
      type: object
      required: [messages, region, language]
      properties:
        messages:
          type: array
          minItems: 1
          maxItems: 100
          description: Oldest first. The last 20 are the context.
          items: { $ref: "#/components/schemas/RequestMessage" }
        region: { $ref: "#/components/schemas/Region" }
        language: { $ref: "#/components/schemas/Language" }
        action: { $ref: "#/components/schemas/AnswerAction" }
        answerId:
          type: string
          format: uuid
          description: |
            The id of the new message; a stored answer with this id is replaced. By default it is
            derived from the last message, so a repeated request duplicates nothing.
        isBrief:
          type: boolean
          description: Answer in one or two sentences without Markdown structure, for speech.
        deviceOnly:
          type: boolean
          description: Store nothing, even for a user who saves history.

    LinksEvent:
      type: object
      required: [links]
      properties:
        links:
          type: array
          items: { $ref: "#/components/schemas/ResultItem" }

    DeltaEvent:
      type: object
      required: [text]
      properties:
        text:
          type: string
          description: One or more whole sentences to append.

    ImageGenerationRequest:
      type: object
      required: [prompt, region, language]
      properties:
        prompt:
          type: string
          description: 1 to 2,000 characters after trimming.
        imageBase64:
          type: string
          description: The photo to edit, of at most 10 MB.
        region: { $ref: "#/components/schemas/Region" }
        language: { $ref: "#/components/schemas/Language" }

    ProgressEvent:
      type: object
      required: [elapsedSeconds]
      properties:
        elapsedSeconds: { type: integer }
        expectedSeconds:
          type: integer
          description: The duration of this server's previous image. Absent before the first.

    GeneratedImage:
      type: object
      required: [imageBase64, mediaType]
      properties:
        imageBase64: { type: string }
        mediaType: { type: string }

    # ---- Feed ----

    SerialId:
      type: string
      pattern: "^[0-9]{1,18}$"

    FeedCard:
      type: object
      required: [id, interestId, interestName, kind, title, url, source, publishedAt, dismissed]
      properties:
        id: { $ref: "#/components/schemas/SerialId" }
        interestId: { $ref: "#/components/schemas/SerialId" }
        interestName: { type: string }
        kind: { type: string, enum: [article, video, news] }
        title: { type: string }
        summary: { type: string }
        url: { type: string }
        source:
          type: string
          description: The title of the feed.
        imageUrl:
          type: string
          description: Path of the thumbnail, relative to the API address.
        iconUrl:
          type: string
          description: Path of the source's icon, relative to the API address.
        publishedAt: { type: string, format: date-time }
        dismissed:
          type: boolean
          description: Always false, because the server omits dismissed cards.

    FeedPage:
      type: object
      required: [cards]
      properties:
        cards:
          type: array
          items: { $ref: "#/components/schemas/FeedCard" }
        nextCursor: { type: string }

    Interest:
      type: object
      required: [id, name, followed, weight]
      properties:
        id: { $ref: "#/components/schemas/SerialId" }
        name: { type: string }
        followed: { type: boolean }
        weight: { type: number, format: double, minimum: 0, maximum: 1 }
        imageUrl:
          type: string
          description: Path of a recent card's thumbnail, relative to the API address.

    InterestList:
      type: object
      required: [interests]
      properties:
        interests:
          type: array
          items: { $ref: "#/components/schemas/Interest" }

    InterestUpdate:
      type: object
      required: [followed]
      properties:
        followed: { type: boolean }

    # ---- Lens ----

    LensMode:
      type: string
      enum: [search, translate, homework, shop, identify]

    LensRequest:
      type: object
      required: [mode, region, language]
      properties:
        image:
          type: string
          format: binary
          description: A JPEG, PNG, WebP or GIF file of at most 10 MB.
        text:
          type: string
          maxLength: 5000
          description: Typed or corrected input that replaces `image` in `translate` and `homework`.
        mode: { $ref: "#/components/schemas/LensMode" }
        region: { $ref: "#/components/schemas/Region" }
        language: { $ref: "#/components/schemas/Language" }
        addedWords:
          type: string
          maxLength: 2000
          description: A colour reranks the matches, a task searches the web, and other words filter.
        targetLanguage: { $ref: "#/components/schemas/Language" }
        sourceLanguage: { $ref: "#/components/schemas/Language" }
        # The language of the previous camera frame. It saves a recognition pass, and detection overrides it.
        sourceLanguageHint: { $ref: "#/components/schemas/Language" }

    LensResult:
      type: object
      required: [captureId, labels, matches]
      properties:
        captureId: { type: string }
        labels:
          type: array
          description: The names of `predictions`.
          items: { type: string }
        predictions:
          type: array
          description: What the photo may show, most probable first. Empty when nothing is probable.
          items: { $ref: "#/components/schemas/LensPrediction" }
        isConfident:
          type: boolean
          description: True when the first prediction may be presented as the subject.
        matches:
          type: array
          description: Best first within each `matchType`; source pages are oldest first.
          items: { $ref: "#/components/schemas/ResultItem" }
        barcodes:
          type: array
          items: { $ref: "#/components/schemas/Barcode" }
        isTask:
          type: boolean
          description: True when `addedWords` ask something, so that `links` are the main result.
        webQuery:
          type: string
          description: The query from which `links` and `overview` come.
        links:
          type: array
          description: Web results for the subject, a task or an unsolved problem.
          items: { $ref: "#/components/schemas/ResultItem" }
        overview: { $ref: "#/components/schemas/Overview" }
        recognizedText:
          type: string
          description: The text in the photo.
        # Translate mode.
        translation: { $ref: "#/components/schemas/Translation" }
        translatedText:
          type: string
          description: One row per line, with a tab between the cells of a row, like `recognizedText`.

        # Homework mode.
        solution: { $ref: "#/components/schemas/Solution" }
        answer:
          type: string
          description: The answer of `solution`.
        steps:
          type: array
          description: The steps of `solution`, one line of text each.
          items: { type: string }
        quiz:
          type: array
          description: New problems of the same kind, different in each response.
          items: { $ref: "#/components/schemas/QuizItem" }

    PhotoEffect:
      type: string
      enum: [enhance, black_and_white, sketch]

    TransformRequest:
      type: object
      required: [image, effect, region, language]
      properties:
        image: { type: string, format: binary }
        effect: { $ref: "#/components/schemas/PhotoEffect" }
        region: { $ref: "#/components/schemas/Region" }
        language: { $ref: "#/components/schemas/Language" }

    TransformedPhoto:
      type: object
      required: [imageBase64]
      properties:
        imageBase64:
          type: string
          format: byte
          description: A JPEG file.

    LensPrediction:
      type: object
      required: [name, confidence]
      properties:
        name: { type: string }
        scientificName: { type: string }
        confidence: { type: number, format: double, minimum: 0, maximum: 1 }

    Barcode:
      type: object
      required: [kind, text]
      properties:
        kind:
          type: string
          enum: [product, qr]
        text: { type: string }

    MatchType:
      type: string
      description: Set on the matches of a LensResult.
      enum: [visual, shopping, source]

    Offer:
      type: object
      description: Set on a match that is a product.
      properties:
        price:
          type: string
          description: A decimal number with a point, such as `64.00`.
        currency:
          type: string
          description: ISO 4217 code.
        availability:
          type: string
          enum: [in_stock, out_of_stock, preorder]
        isBarcodeMatch: { type: boolean }

    # ---- Translation ----

    TranslationSupport:
      type: object
      required: [languages]
      properties:
        languages:
          type: array
          items: { $ref: "#/components/schemas/Language" }
        pairs:
          type: array
          description: The directions that work. Absent when all do.
          items: { $ref: "#/components/schemas/TranslationPair" }

    TranslationPair:
      type: object
      required: [source, target, isPhrasesOnly]
      properties:
        source: { $ref: "#/components/schemas/Language" }
        target: { $ref: "#/components/schemas/Language" }
        isPhrasesOnly:
          type: boolean
          description: True when only common sign and menu phrases are translated.

    TranslationStatus:
      type: string
      description: With any status but `translated`, each block's `translatedText` is its `text`.
      enum: [translated, no_text, source_unknown, same_language, unsupported_pair]

    Translation:
      type: object
      required: [status, targetLanguage, blocks]
      properties:
        status: { $ref: "#/components/schemas/TranslationStatus" }
        sourceLanguage: { $ref: "#/components/schemas/Language" }
        targetLanguage: { $ref: "#/components/schemas/Language" }
        photoAspectRatio:
          type: number
          description: The width of the upright photo divided by its height. Absent for typed text.
        blocks:
          type: array
          description: In reading order.
          items: { $ref: "#/components/schemas/TextBlock" }

    TextBlock:
      type: object
      description: A line, or the wrapped lines of one sentence.
      required: [text, translatedText, isMissing]
      properties:
        text: { type: string }
        translatedText: { type: string }
        isMissing:
          type: boolean
          description: True when the server left words of the block in the source language.
        placement: { $ref: "#/components/schemas/TextPlacement" }

    TextPlacement:
      type: object
      description: |
        Where a block is in the photo; absent for typed text. `centerX` and `width` are fractions of
        the photo's width, and `centerY` and `height` of its height, before the rotation.
      required: [centerX, centerY, width, height, degrees, lineCount, textColor, backgroundColor]
      properties:
        centerX: { type: number }
        centerY: { type: number }
        width: { type: number }
        height: { type: number }
        degrees:
          type: number
          description: Clockwise rotation around the center.
        lineCount: { type: integer }
        textColor: { type: string, example: "#1A1A1A" }
        backgroundColor: { type: string, example: "#F6EEDC" }

    # ---- Homework ----

    Solution:
      type: object
      description: The solver's response to one problem. All text is in the request's language.
      required: [status, problem, steps]
      properties:
        status:
          type: string
          enum: [solved, undefined, too_large, out_of_reach, unclear]
          description: |
            `solved` includes equations with no solution or infinitely many. `undefined` is a
            division by zero or an even root of a negative number. `unclear` is a photo in which a
            character may have been misread: the user confirms or corrects `problem`, and the client
            sends it as `text`.
        problem:
          type: string
          description: The problem as the solver read it, typeset with Unicode.
        steps:
          type: array
          items: { $ref: "#/components/schemas/SolutionStep" }
        answer:
          type: string
          description: Present when `status` is `solved`. It has passed the solver's check.
        approximation:
          type: string
          description: The decimal value of a fraction or root, starting with `=` or `≈`.
        explanation:
          type: string
          description: Why there is no answer. Present unless `status` is `solved`.
        isInterpreted:
          type: boolean
          description: |
            True for a problem in prose. The first steps are the interpretation, and the check
            covers only the calculation.

    SolutionStep:
      type: object
      required: [rule, math]
      properties:
        rule: { type: string }
        math:
          type: string
          description: The result of the rule, one line per equation. It may be empty.

    QuizItem:
      type: object
      required: [question, options, correctIndex, explanation]
      properties:
        question: { type: string }
        options:
          type: array
          items: { type: string }
        correctIndex: { type: integer }
        explanation: { type: string }

    # ---- Songs ----

    SongSourceType:
      type: string
      enum: [hum, nearby]

    SongRequest:
      type: object
      required: [audio, sourceType, region, language]
      properties:
        audio:
          type: string
          format: binary
          description: At most 30 s of M4A, WebM, Ogg, WAV, FLAC or MP3.
        sourceType: { $ref: "#/components/schemas/SongSourceType" }
        region: { $ref: "#/components/schemas/Region" }
        language: { $ref: "#/components/schemas/Language" }

    SongResponse:
      type: object
      required: [matches]
      properties:
        matches:
          type: array
          maxItems: 5
          items: { $ref: "#/components/schemas/SongMatch" }

    SongMatch:
      type: object
      required: [id, title, artist, confidence, sourceType]
      properties:
        id: { type: string }
        title: { type: string }
        artist:
          type: string
          description: Empty when the catalogue names none.
        confidence: { type: number, format: double, minimum: 0, maximum: 1 }
        sourceType: { $ref: "#/components/schemas/SongSourceType" }
        coverUrl:
          type: string
          description: Path of the cover, relative to the API address.

    # ---- Voice ----

    TranscriptionRequest:
      type: object
      required: [audio, region, language]
      properties:
        audio:
          type: string
          format: binary
          description: At most 30 s of M4A, WebM, Ogg, WAV, FLAC or MP3.
        region: { $ref: "#/components/schemas/Region" }
        language: { $ref: "#/components/schemas/Language" }

    Transcription:
      type: object
      required: [text]
      properties:
        text: { type: string }
