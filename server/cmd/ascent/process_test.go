package main

import (
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
	"ascent/internal/database/databasetest"
)

var (
	executable     string
	addressPattern = regexp.MustCompile(`"address":"([^"]+)"`)
)

// TestMain builds the command once, so that the tests can run it as a process.
func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "ascent")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(directory)
	executable = filepath.Join(directory, "ascent")
	if output, err := exec.Command("go", "build", "-buildvcs=false", "-o", executable, ".").CombinedOutput(); err != nil {
		panic(fmt.Sprintf("go build: %v\n%s", err, output))
	}
	m.Run()
}

// installation is a database and a files directory.
type installation struct {
	databaseURL    string
	filesDirectory string
	t              *testing.T
}

func newInstallation(t *testing.T) installation {
	t.Helper()
	return installation{databaseURL: databasetest.Create(t), filesDirectory: t.TempDir(), t: t}
}

// run runs the command with only DATABASE_URL set, and returns its output.
func (i installation) run(input string, args ...string) (string, error) {
	command := exec.Command(executable, args...)
	command.Env = []string{"DATABASE_URL=" + i.databaseURL}
	command.Stdin = strings.NewReader(input)
	output, err := command.CombinedOutput()
	return string(output), err
}

func (i installation) createAdmin() {
	i.t.Helper()
	output, err := i.run(apitest.Password+"\n", "create-admin", "--email", apitest.AdminEmail)
	require.NoError(i.t, err, output)
}

// process is a running `ascent serve`.
type process struct {
	*exec.Cmd
	public *apitest.Client
	t      *testing.T
}

// start runs the server after the shell command setup, and returns once it is listening.
func (i installation) start(setup string) process {
	i.t.Helper()
	var logs apitest.Log
	command := exec.Command("/bin/sh", "-c", setup+"\n"+`exec "$0" serve`, executable)
	command.Env = []string{
		"DATABASE_URL=" + i.databaseURL, "FILES_DIRECTORY=" + i.filesDirectory,
		"JWT_SECRET=" + apitest.JWTSecret, "LISTEN_ADDRESS=127.0.0.1:0",
	}
	command.Stderr = &logs
	require.NoError(i.t, command.Start())
	server := process{Cmd: command, t: i.t}
	i.t.Cleanup(server.kill)
	apitest.WaitUntil(i.t, "the server listens", func() bool { return addressPattern.MatchString(logs.String()) })
	server.public = apitest.NewClient(i.t, "http://"+addressPattern.FindStringSubmatch(logs.String())[1])
	return server
}

func (p process) waitUntilReady() {
	p.t.Helper()
	apitest.WaitUntil(p.t, "the server is ready", func() bool { return p.public.Get("/health").Status == http.StatusOK })
}

func (p process) signInAdmin() *apitest.Client {
	p.t.Helper()
	p.waitUntilReady()
	return p.public.SignIn(apitest.AdminEmail, apitest.Password)
}

// kill ignores its errors, which only mean that the process has ended.
func (p process) kill() {
	_ = p.Process.Kill()
	_ = p.Wait()
}
