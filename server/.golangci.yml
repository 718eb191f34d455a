version: '2'

run:
  build-tags: [faults]
  allow-parallel-runners: true

linters:
  default: standard
  enable: [depguard, errorlint, nilerr, rowserrcheck, unconvert, usestdlibvars]
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      rules:
        # Gin and the handlers are known only to the transport and the wiring.
        transport:
          list-mode: lax
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,realtime,testserver}/**'
            - '!$test'
          deny:
            - { pkg: github.com/gin-gonic/gin, desc: only the transport imports Gin }
            - { pkg: fulmara/internal/httpapi, desc: only the wiring imports the handlers }
            - { pkg: fulmara/internal/app$, desc: only entry points import the wiring }
        # Logic that two features need belongs in a lower package.
        features:
          list-mode: lax
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,testserver}/**'
            - '!$test'
          deny:
            - { pkg: fulmara/internal/account$, desc: &feature features do not import each other }
            - { pkg: fulmara/internal/alert$, desc: *feature }
            - { pkg: fulmara/internal/company$, desc: *feature }
            - { pkg: fulmara/internal/inspection$, desc: *feature }
            - { pkg: fulmara/internal/messaging$, desc: *feature }
            - { pkg: fulmara/internal/report$, desc: *feature }
            - { pkg: fulmara/internal/site$, desc: *feature }
            - { pkg: fulmara/internal/study$, desc: *feature }
        formulas:
          list-mode: lax
          files: ['**/internal/protection/**', '!$test']
          deny:
            - { pkg: gorm.io, desc: &pure the formulas do no I/O }
            - { pkg: net/http, desc: *pure }
            - { pkg: os$, desc: *pure }
        production:
          list-mode: lax
          files: ['**/cmd/**', '**/internal/**', '!**/internal/*test*/**', '!$test']
          deny:
            - { pkg: fulmara/dev, desc: &fake the production binary links no development code }
            - { pkg: fulmara/internal/testserver, desc: *fake }
            - { pkg: github.com/alicebob/miniredis, desc: *fake }

formatters:
  enable: [gofmt, goimports]
