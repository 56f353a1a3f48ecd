FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /output/chevet-server ./cmd/chevet-server \
    && mkdir /output/files

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /output/chevet-server /usr/local/bin/chevet-server
COPY --from=build --chown=nonroot:nonroot /output/files /var/lib/chevet/files
ENV LISTEN_ADDRESS=:8080 FILE_DIRECTORY=/var/lib/chevet/files
VOLUME /var/lib/chevet/files
EXPOSE 8080
ENTRYPOINT ["/usr/local/bin/chevet-server"]
CMD ["serve"]
