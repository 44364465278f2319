// Package validation checks the validate tags that api/openapi.yaml puts on the model.
package validation

import (
	"cmp"
	"errors"
	"fmt"
	"reflect"
	"regexp"
	"strings"

	"github.com/go-playground/validator/v10"

	"sankalp.org/server/internal/apperror"
)

const maxReportedFieldCount = 20

var patternByTag = map[string]*regexp.Regexp{
	"slug":       regexp.MustCompile(`^[a-z0-9-]{1,60}$`),
	"unlockrule": regexp.MustCompile(`^(level:(Jigyasu|Sadhak|Abhyasi|Gyani|Acharya)|streak:[1-9]\d{0,3}|topic:[1-8]|first-(task|verse|contest))$`),
}

var validate = newValidator()

func newValidator() *validator.Validate {
	result := validator.New(validator.WithRequiredStructEnabled())
	result.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(cmp.Or(field.Tag.Get("json"), field.Tag.Get("yaml"), field.Tag.Get("env")), ",")
		return name
	})
	// PostgreSQL cannot store a NUL character in text.
	err := result.RegisterValidation("nonul", func(field validator.FieldLevel) bool {
		return !strings.ContainsRune(field.Field().String(), 0)
	})
	for tag, pattern := range patternByTag {
		err = errors.Join(err, result.RegisterValidation(tag, func(field validator.FieldLevel) bool {
			return pattern.MatchString(field.Field().String())
		}))
	}
	if err != nil {
		panic(err)
	}
	return result
}

// ListViolations describes each invalid field of a struct. It omits values, which may be personal.
func ListViolations(value any) []string {
	fieldErrors, _ := errors.AsType[validator.ValidationErrors](validate.Struct(value))
	violations := make([]string, len(fieldErrors))
	for index, fieldError := range fieldErrors {
		_, path, _ := strings.Cut(fieldError.Namespace(), ".")
		path = strings.TrimPrefix(strings.TrimPrefix(path, "Body."), "Params.")
		rule := strings.TrimSuffix(fieldError.Tag()+"="+fieldError.Param(), "=")
		violations[index] = fmt.Sprintf("%s must satisfy %q", path, rule)
	}
	return violations
}

// Check returns an invalid_request error if a field of the struct value is invalid.
func Check(value any) error {
	violations := ListViolations(value)
	if len(violations) == 0 {
		return nil
	}
	return apperror.Invalid("%s", strings.Join(violations[:min(len(violations), maxReportedFieldCount)], "; "))
}
