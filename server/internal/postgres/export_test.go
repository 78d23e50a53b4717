package postgres

import "gorm.io/gorm/logger"

// GetLogger exposes GORM's logger to the package's external tests.
func (s *Store) GetLogger() logger.Interface {
	return s.db.Logger
}
