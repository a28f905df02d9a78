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

  # ---- AI Mode ----

  # ---- Feed ----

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

  # ---- Translation ----

  # ---- Songs ----

  # ---- Voice ----

components:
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

    # ---- AI Mode ----

    # ---- Feed ----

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

        # Homework mode.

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
          enum: [product, qr, other]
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

    # ---- Homework ----

    Solution:
      type: object
      description: The solver's response to one problem. All text is in the request's language.
      required: [status, problem, steps]
      properties:
        status:
          type: string
          enum: [solved, undefined, too_large, out_of_reach]
          x-enum-varnames: [SolutionSolved, SolutionUndefined, SolutionTooLarge, SolutionOutOfReach]
          description: |
            `solved` includes equations with no solution or infinitely many. `undefined` is a
            division by zero or an even root of a negative number.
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

    # ---- Voice ----
