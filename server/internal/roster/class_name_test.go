package roster

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGetSimilarityKeyIgnoresQuotationMarks(t *testing.T) {
	for _, name := range []string{`7 «А»`, `7 "А"`, `7-“А”`} {
		assert.Equal(t, getSimilarityKey("7-А"), getSimilarityKey(name), name)
	}
}
