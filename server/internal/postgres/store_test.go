package postgres_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/pressly/goose/v3/lock"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/logger"

	"rollcue/server/internal/postgres"
	"rollcue/server/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunWithDatabase(m) }

func TestConcurrentOpensMigrateOnce(t *testing.T) {
	database := testsupport.NewDatabase(t)

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() {
			store, err := postgres.Open(t.Context(), database.URL)
			if assert.NoError(t, err) {
				assert.NoError(t, store.Close())
			}
		})
	}
	group.Wait()

	assert.Equal(t, 1, database.CountRows("goose_db_version WHERE version_id = 1"))
}

func TestOpenWaitsForMigrationLock(t *testing.T) {
	database := testsupport.NewDatabase(t)
	database.Exec("SELECT pg_advisory_lock($1)", lock.DefaultLockID) // held until the test's pool closes
	ctx, cancel := context.WithTimeout(t.Context(), time.Second)
	defer cancel()

	_, err := postgres.Open(ctx, database.URL)

	assert.Error(t, err)
	assert.Zero(t, database.CountRows("pg_tables WHERE schemaname = current_schema() AND tablename = 'owners'"))
}

func TestFailedRedemptionLeavesCodeActive(t *testing.T) {
	database := testsupport.NewDatabase(t)
	store := database.OpenStore()
	now := time.Now()
	_, err := store.ReserveSend(t.Context(), "digest", now)
	require.NoError(t, err)
	require.NoError(t, store.SaveCode(t.Context(), "digest", "hash", now.Add(time.Minute)))
	database.Exec("ALTER TABLE sessions ADD CHECK (false)")

	_, err = store.RedeemCode(t.Context(), "ada@example.com", "digest", "hash", now)

	require.Error(t, err)
	assert.Equal(t, "hash", database.QueryString("SELECT code_hash FROM challenges"))
	assert.Zero(t, database.CountRows("owners"))
}

// GORM's default logger writes query values to standard output, bypassing the server's logger.
func TestGORMLogIsDiscarded(t *testing.T) {
	store := testsupport.NewDatabase(t).OpenStore()

	assert.Same(t, logger.Discard, store.GetLogger())
}
