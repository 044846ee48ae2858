FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /output/server ./cmd/server && mkdir /output/media

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /output/server /server
# A volume that is mounted here inherits the owner.
COPY --from=build --chown=nonroot:nonroot /output/media /media
ENV HTTP_ADDRESS=:8080
EXPOSE 8080
ENTRYPOINT ["/server"]
