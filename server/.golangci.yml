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
        # Only the wiring and the transport import Gin or a feature. Logic that two features need
        # belongs in a lower package.
        layers:
          list-mode: lax
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,realtime,testserver}/**'
            - '!$test'
          deny:
            - { pkg: github.com/gin-gonic/gin, desc: only the transport imports Gin }
            - { pkg: fulmara/internal/httpapi, desc: only the wiring imports the handlers }
            - { pkg: fulmara/internal/app$, desc: only entry points import the wiring }
            - { pkg: fulmara/internal/account$, desc: &feature features do not import each other }
            - { pkg: fulmara/internal/alert$, desc: *feature }
            - { pkg: fulmara/internal/company$, desc: *feature }
            - { pkg: fulmara/internal/defect$, desc: *feature }
            - { pkg: fulmara/internal/directory$, desc: *feature }
            - { pkg: fulmara/internal/document$, desc: *feature }
            - { pkg: fulmara/internal/inspection$, desc: *feature }
            - { pkg: fulmara/internal/installation$, desc: *feature }
            - { pkg: fulmara/internal/invitation$, desc: *feature }
            - { pkg: fulmara/internal/messaging$, desc: *feature }
            - { pkg: fulmara/internal/monitoring$, desc: *feature }
            - { pkg: fulmara/internal/photo$, desc: *feature }
            - { pkg: fulmara/internal/report$, desc: *feature }
            - { pkg: fulmara/internal/sensor$, desc: *feature }
            - { pkg: fulmara/internal/sharing$, desc: *feature }
            - { pkg: fulmara/internal/site$, desc: *feature }
            - { pkg: fulmara/internal/siteexport$, desc: *feature }
            - { pkg: fulmara/internal/siteimport$, desc: *feature }
            - { pkg: fulmara/internal/strike$, desc: *feature }
            - { pkg: fulmara/internal/study$, desc: *feature }
            - { pkg: fulmara/internal/subscription$, desc: *feature }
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
