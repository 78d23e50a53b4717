package cleanup_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/auth"
	"rollcue/server/internal/cleanup"
	"rollcue/server/internal/postgres"
	"rollcue/server/internal/testsupport"
)

const digest auth.AddressDigest = "digest"

var startTime = testsupport.NewClock().Now()

func TestMain(m *testing.M) { testsupport.RunWithDatabase(m) }

// openStoreWithCode returns a store in which a code was sent at startTime.
func openStoreWithCode(t *testing.T) *postgres.Store {
	store := testsupport.NewDatabase(t).OpenStore()
	_, err := store.ReserveSend(t.Context(), digest, startTime)
	require.NoError(t, err)
	require.NoError(t, store.SaveCode(t.Context(), digest, "hash", startTime.Add(auth.CodeLifetime)))
	return store
}

func insertSessions(database *testsupport.Database, sessionCount int, expiresAt time.Time) {
	database.Exec(`
		WITH owner AS (INSERT INTO owners (email, created_at) VALUES (gen_random_uuid(), now()) RETURNING id)
		INSERT INTO sessions (owner_id, expires_at) SELECT id, $1 FROM owner, generate_series(1, $2::integer)`,
		expiresAt, sessionCount)
}

func deleteExpiredAfter(t *testing.T, store cleanup.Store, elapsed time.Duration) cleanup.Counts {
	counts, err := cleanup.DeleteExpired(t.Context(), store, startTime.Add(elapsed))
	require.NoError(t, err)
	return counts
}

func TestCodeIsDeletedAtExpiry(t *testing.T) {
	store := openStoreWithCode(t)

	assert.Zero(t, deleteExpiredAfter(t, store, 10*time.Minute-time.Second))
	assert.Equal(t, cleanup.Counts{Codes: 1}, deleteExpiredAfter(t, store, 10*time.Minute))
}

func TestSendIsKeptWhileHourlyLimitCountsIt(t *testing.T) {
	store := openStoreWithCode(t)

	assert.Zero(t, deleteExpiredAfter(t, store, time.Hour-time.Second).Challenges)
	assert.EqualValues(t, 1, deleteExpiredAfter(t, store, time.Hour).Challenges)
}

func TestFailureIsKeptWhileDailyLimitCountsIt(t *testing.T) {
	store := openStoreWithCode(t)
	_, err := store.RecordAttempt(t.Context(), digest, startTime)
	require.NoError(t, err)
	_, err = store.ReserveSend(t.Context(), digest, startTime.Add(time.Minute)) // must not shorten the retention
	require.NoError(t, err)

	assert.Zero(t, deleteExpiredAfter(t, store, 24*time.Hour-time.Second).Challenges)
	assert.EqualValues(t, 1, deleteExpiredAfter(t, store, 24*time.Hour).Challenges)
}

func TestAllBatchesOfExpiredSessionsAreDeleted(t *testing.T) {
	database := testsupport.NewDatabase(t)
	store := database.OpenStore()
	insertSessions(database, 2500, startTime)
	insertSessions(database, 3, startTime.Add(time.Second))

	assert.Equal(t, cleanup.Counts{Sessions: 2500}, deleteExpiredAfter(t, store, 0))
	assert.Equal(t, 3, database.CountRows("sessions"))
}

func TestBatchRespectsLimit(t *testing.T) {
	database := testsupport.NewDatabase(t)
	store := database.OpenStore()
	insertSessions(database, 5, startTime)

	rowCount, err := store.DeleteExpiredSessions(t.Context(), startTime, 2)

	require.NoError(t, err)
	assert.EqualValues(t, 2, rowCount)
}

func TestSecondRunDeletesNothing(t *testing.T) {
	store := openStoreWithCode(t)
	require.NotZero(t, deleteExpiredAfter(t, store, 10*time.Minute))

	assert.Zero(t, deleteExpiredAfter(t, store, 10*time.Minute))
}

func TestScheduledJobDeletesExpiredSessions(t *testing.T) {
	database := testsupport.NewDatabase(t)
	store := database.OpenStore()
	insertSessions(database, 1, time.Now().Add(-time.Hour))
	log := &testsupport.Log{}

	stop := cleanup.Start(store, time.Second, log.NewLogger())
	defer stop()

	log.WaitForRecord(t, "msg", "cleanup finished")
	assert.Zero(t, database.CountRows("sessions"))
}
