FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY cmd cmd
COPY internal internal
RUN CGO_ENABLED=0 go build -trimpath -o /output/ascent ./cmd/ascent && mkdir /output/files

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /output/ascent /usr/local/bin/ascent
COPY --from=build --chown=nonroot:nonroot /output/files /var/lib/ascent/files
ENV FILES_DIRECTORY=/var/lib/ascent/files
VOLUME /var/lib/ascent/files
EXPOSE 8080
ENTRYPOINT ["/usr/local/bin/ascent"]
CMD ["serve"]
