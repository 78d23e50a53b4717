// Package testsupport provides the databases, SMTP servers and clocks that tests and benchmarks share.
package testsupport

import (
	"cmp"
	"crypto/rand"
	"database/sql"
	"errors"
	"fmt"
	"log"
	"net/url"
	"os"
	"strings"
	"testing"

	_ "github.com/jackc/pgx/v5/stdlib" // Registers the "pgx" driver.
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/postgres"
)

const defaultDatabaseURL = "postgres://localhost/postgres"

// runDatabaseURL addresses the database that RunWithDatabase created.
var runDatabaseURL *url.URL

// RunWithDatabase runs the tests of a package in a uniquely named database on the server at
// DATABASE_URL, then drops that database. Call it from TestMain.
func RunWithDatabase(m *testing.M) {
	if err := runWithDatabase(m); err != nil {
		log.Fatalf("test database at DATABASE_URL (default %s): %v", defaultDatabaseURL, err)
	}
}

func runWithDatabase(m *testing.M) error {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil || serverURL.Scheme == "" {
		return errors.New("value must be a postgres:// URL")
	}
	admin, err := sql.Open("pgx", serverURL.String())
	if err != nil {
		return err
	}
	defer admin.Close()

	name := generateName()
	if _, err := admin.Exec("CREATE DATABASE " + name); err != nil {
		return err
	}
	serverURL.Path = "/" + name
	runDatabaseURL = serverURL
	m.Run() // The test binary exits with this result when TestMain returns.

	_, err = admin.Exec(fmt.Sprintf("DROP DATABASE %s WITH (FORCE)", name))
	return err
}

// Database is an empty schema that belongs to one test.
type Database struct {
	// URL connects to the schema.
	URL string

	tb     testing.TB
	schema string
	pool   *sql.DB
}

// NewDatabase creates a schema in the database of RunWithDatabase.
func NewDatabase(tb testing.TB) *Database {
	tb.Helper()
	require.NotNil(tb, runDatabaseURL, "TestMain must call RunWithDatabase")
	schema := generateName()
	pool, err := sql.Open("pgx", buildSchemaURL(schema, "testsupport"))
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, pool.Close()) })

	database := &Database{URL: buildSchemaURL(schema, schema), tb: tb, schema: schema, pool: pool}
	database.Exec("CREATE SCHEMA " + schema)
	return database
}

// OpenStore opens a separate connection pool, as another server instance would.
func (d *Database) OpenStore() *postgres.Store {
	d.tb.Helper()
	store, err := postgres.Open(d.tb.Context(), d.URL)
	require.NoError(d.tb, err)
	d.tb.Cleanup(func() { require.NoError(d.tb, store.Close()) })
	return store
}

// Exec runs statement in the schema.
func (d *Database) Exec(statement string, arguments ...any) {
	d.tb.Helper()
	_, err := d.pool.Exec(statement, arguments...)
	require.NoError(d.tb, err)
}

// QueryString returns the single value that query selects.
func (d *Database) QueryString(query string) string {
	d.tb.Helper()
	var value string
	require.NoError(d.tb, d.pool.QueryRow(query).Scan(&value))
	return value
}

// CountRows counts the rows of source, a table name with an optional WHERE clause.
func (d *Database) CountRows(source string) int {
	d.tb.Helper()
	var rowCount int
	require.NoError(d.tb, d.pool.QueryRow("SELECT count(*) FROM "+source).Scan(&rowCount))
	return rowCount
}

// TerminateConnections terminates the connections that were opened with URL, waits for their
// exit and returns their count.
func (d *Database) TerminateConnections() int {
	d.tb.Helper()
	var connectionCount int
	require.NoError(d.tb, d.pool.QueryRow(
		`SELECT count(pg_terminate_backend(pid, 30000)) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = $1`, d.schema).Scan(&connectionCount))
	return connectionCount
}

func buildSchemaURL(schema, applicationName string) string {
	schemaURL := *runDatabaseURL
	query := schemaURL.Query()
	query.Set("search_path", schema)
	query.Set("application_name", applicationName)
	schemaURL.RawQuery = query.Encode()
	return schemaURL.String()
}

func generateName() string {
	return "rollcue_test_" + strings.ToLower(rand.Text())
}
