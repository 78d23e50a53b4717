package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/httpapi"
	"rollcue/server/internal/mail"
	"rollcue/server/internal/testsupport"
)

const email = "ada@example.com"

func TestMain(m *testing.M) { testsupport.RunWithDatabase(m) }

// instance is one call of run.
type instance struct {
	url         string
	log         *testsupport.Log
	cancel      context.CancelFunc
	waitForExit func() error
}

func newEnvironment(t *testing.T) (map[string]string, *testsupport.SMTPServer) {
	smtpServer := testsupport.StartSMTPServer(t, mail.TLSModeNone)
	return testsupport.BuildEnvironment(testsupport.NewDatabase(t), smtpServer), smtpServer
}

func startInstance(t *testing.T, environment map[string]string) *instance {
	ctx, cancel := context.WithCancel(t.Context())
	log := &testsupport.Log{}
	result := make(chan error, 1)
	go func() { result <- run(ctx, environment, log.NewLogger()) }()
	server := &instance{log: log, cancel: cancel, waitForExit: sync.OnceValue(func() error { return <-result })}
	t.Cleanup(func() { assert.NoError(t, server.stop()) })
	server.url = fmt.Sprint("http://", log.WaitForRecord(t, "msg", "listening")["http_address"])
	return server
}

func (i *instance) stop() error {
	i.cancel()
	return i.waitForExit()
}

// post returns the status and body. It is safe to call outside the test's goroutine.
func (i *instance) post(t *testing.T, path, token string, body any) (int, []byte) {
	encoded, err := json.Marshal(body)
	assert.NoError(t, err)
	request, err := http.NewRequest(http.MethodPost, i.url+path, bytes.NewReader(encoded))
	assert.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := http.DefaultClient.Do(request)
	if !assert.NoError(t, err) {
		return 0, nil
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	assert.NoError(t, err)
	return response.StatusCode, responseBody
}

func (i *instance) requestCode(t *testing.T) int {
	status, _ := i.post(t, "/auth/request", "", httpapi.CodeRequest{Email: email})
	return status
}

func (i *instance) verifyCode(t *testing.T, code string) httpapi.Session {
	status, body := i.post(t, "/auth/verify", "", httpapi.CodeVerification{Email: email, Code: code})
	require.Equal(t, http.StatusOK, status, i.log.String())
	var session httpapi.Session
	require.NoError(t, json.Unmarshal(body, &session))
	return session
}

func TestInstancesShareCodesAndSessions(t *testing.T) {
	environment, smtpServer := newEnvironment(t)
	first, second := startInstance(t, environment), startInstance(t, environment)

	require.Equal(t, http.StatusNoContent, first.requestCode(t), first.log.String())
	session := second.verifyCode(t, smtpServer.GetLastCode(email))
	signOutStatus, _ := first.post(t, "/auth/signout", session.Token, nil)
	reuseStatus, _ := second.post(t, "/auth/signout", session.Token, nil)

	assert.Equal(t, http.StatusNoContent, signOutStatus)
	assert.Equal(t, http.StatusUnauthorized, reuseStatus)
}

func TestCodeAndLimitSurviveRestart(t *testing.T) {
	environment, smtpServer := newEnvironment(t)
	first := startInstance(t, environment)
	require.Equal(t, http.StatusNoContent, first.requestCode(t))
	require.NoError(t, first.stop())

	second := startInstance(t, environment)

	assert.Equal(t, http.StatusTooManyRequests, second.requestCode(t))
	assert.Equal(t, email, second.verifyCode(t, smtpServer.GetLastCode(email)).Owner.Email)
}

func TestShutdownCompletesRequestInFlight(t *testing.T) {
	environment, smtpServer := newEnvironment(t)
	server := startInstance(t, environment)
	resume := smtpServer.Pause()
	defer resume()
	status := make(chan int, 1)
	go func() { status <- server.requestCode(t) }()
	smtpServer.WaitForPausedMessages(t, 1)

	server.cancel()
	server.log.WaitForRecord(t, "msg", "shutting down")
	resume()

	assert.Equal(t, http.StatusNoContent, <-status)
	assert.NoError(t, server.waitForExit())
}

func TestStartupErrorNamesVariable(t *testing.T) {
	environment, _ := newEnvironment(t)
	testCases := map[string]string{
		"JWT_SECRET":   "",
		"DATABASE_URL": environment["DATABASE_URL"] + "&dbname=rollcue_test_absent",
		"HTTP_ADDRESS": strings.TrimPrefix(startInstance(t, environment).url, "http://"), // already in use
	}
	for variable, value := range testCases {
		t.Run(variable, func(t *testing.T) {
			invalidEnvironment, _ := newEnvironment(t)
			invalidEnvironment[variable] = value

			err := run(t.Context(), invalidEnvironment, slog.New(slog.DiscardHandler))

			assert.ErrorContains(t, err, variable)
		})
	}
}
