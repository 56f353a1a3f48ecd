// Package pointers reads the optional fields of the generated API types.
package pointers

// GetValue returns the zero value for a nil pointer.
func GetValue[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
