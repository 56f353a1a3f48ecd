package tariffs

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"encoding/json"
	"fmt"
	"io/fs"
	"sync"

	"chevet.fr/server/api"
)

//go:embed tables/*.json
var tableFiles embed.FS

// shippedTables are the versions built into the server, in the order of their file names.
type shippedTables struct {
	tables []api.TariffTable
	digest []byte
}

var loadShippedTables = sync.OnceValues(func() (shippedTables, error) {
	paths, err := fs.Glob(tableFiles, "tables/*.json")
	if err != nil {
		return shippedTables{}, fmt.Errorf("list tariff files: %w", err)
	}
	tables := make([]api.TariffTable, len(paths))
	hash := sha256.New()
	for index, path := range paths {
		content, err := tableFiles.ReadFile(path)
		if err != nil {
			return shippedTables{}, fmt.Errorf("read tariff file %s: %w", path, err)
		}
		if tables[index], err = parseTable(content); err != nil {
			return shippedTables{}, fmt.Errorf("tariff file %s: %w", path, err)
		}
		hash.Write(content)
	}
	return shippedTables{tables: tables, digest: hash.Sum(nil)}, nil
})

func parseTable(content []byte) (api.TariffTable, error) {
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.DisallowUnknownFields()
	var table api.TariffTable
	if err := decoder.Decode(&table); err != nil {
		return table, fmt.Errorf("decode JSON: %w", err)
	}
	return table, validateTable(table)
}
