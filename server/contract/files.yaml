paths:
  /files:
    post:
      operationId: uploadFile
      tags: [raw]
      summary: Stores one file of at most 20 MiB. A file that stays unattached for 24 hours is deleted.
      description: The request has no total timeout. It fails after 30 seconds without progress.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
                name: { type: string, description: Overrides the filename of the file part. }
      responses:
        '201':
          description: The stored file.
          content: { application/json: { schema: { $ref: '#/components/schemas/FileRef' } } }
        default: { $ref: '#/components/responses/Failure' }
  /files/{id}:
    get:
      operationId: downloadFile
      tags: [raw]
      summary: Serves a file to its owner and to those who may see its homework or submission.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200':
          description: The content, as an attachment. Range requests are supported.
          content: { application/octet-stream: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [file_too_large, file_empty, too_many_files, file_unavailable, upload_quota_exceeded]
    FileRef:
      type: object
      required: [id, path, name, sizeBytes, mime]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        path: { type: string, description: 'The download path, relative to the API address.' }
        name: { type: string }
        sizeBytes: { type: integer, format: int64 }
        mime: { type: string }
    FileIDs:
      description: At most 5 of the caller's uploads, in display order.
      type: array
      items: { $ref: '#/components/schemas/UUID' }
