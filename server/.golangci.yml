version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errorlint
    - misspell
    - nolintlint
    - rowserrcheck
    - unconvert
    - usestdlibvars
  exclusions:
    presets: [std-error-handling]
  settings:
    misspell:
      ignore-rules: [cancelled]
    nolintlint:
      require-explanation: true
      require-specific: true
    # Layers: cmd > app > transports > roomlifecycle > features > room and the leaf packages.
    depguard:
      rules:
        gin:
          files: ['!$test', '!**/internal/httpapi/**']
          deny:
            - { pkg: github.com/gin-gonic, desc: Gin belongs in httpapi }
            - { pkg: github.com/gin-contrib, desc: Gin belongs in httpapi }
        socket-io-server:
          files: ['!$test', '!**/internal/realtime/**', '!**/dev/echo/**']
          deny:
            - { pkg: github.com/zishang520/socket.io/servers, desc: Socket.IO belongs in realtime }
        socket-io-client:
          files:
            - '**/server/*.go'
            - '**/server/{cmd,internal,migrations}/**'
            - '!$test'
            - '!**/internal/*test/**'
          deny:
            - pkg: github.com/zishang520/socket.io/clients
              desc: importing the client makes a program ignore SIGINT and SIGTERM
        livekit:
          files:
            - '**/server/*.go'
            - '**/server/{cmd,internal,migrations}/**'
            - '!$test'
            - '!**/internal/*test/**'
            - '!**/internal/media/**'
            - '!**/internal/recording/**'
          deny:
            - { pkg: github.com/livekit, desc: LiveKit belongs in media and recording }
            - { pkg: github.com/pion, desc: Pion belongs in media and recording }
        app:
          files: ['**/server/internal/**', '!$test', '!**/internal/*test/**']
          deny:
            - { pkg: klasno/server/internal/app$, desc: only cmd imports app }
        transports:
          files: ['**/server/internal/**', '!$test', '!**/internal/*test/**', '!**/internal/app/**']
          deny:
            - { pkg: klasno/server/internal/httpapi, desc: only app imports a transport }
            - { pkg: klasno/server/internal/realtime, desc: only app imports a transport }
            - { pkg: klasno/server/internal/jobs, desc: only app imports a transport }
        room-lifecycle:
          files:
            - '**/server/internal/**'
            - '!$test'
            - '!**/internal/*test/**'
            - '!**/internal/app/**'
            - '!**/internal/httpapi/**'
            - '!**/internal/realtime/**'
            - '!**/internal/jobs/**'
          deny:
            - pkg: klasno/server/internal/roomlifecycle
              desc: a feature does not import the package that composes the features

formatters:
  enable: [gofmt]
