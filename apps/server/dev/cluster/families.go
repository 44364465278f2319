package cluster

import (
	"context"
	"crypto/md5"
	_ "embed" // Enables go:embed for the seed script.
	"fmt"
	"strconv"
	"strings"
	"text/template"

	"github.com/google/uuid"
)

const classSize = 40

//go:embed families.sql
var familiesSQL string

var familiesTemplate = template.Must(template.New("families").Parse(familiesSQL))

// Family is a seeded parent with one child.
type Family struct {
	AccessToken  string
	RefreshToken string
	ChildID      uuid.UUID
	Class        *Class
}

// Class is a seeded class, whose members have all played its closed weekly contest.
type Class struct {
	ID              uuid.UUID
	Code            string
	TeacherToken    string
	WeeklyContestID uuid.UUID
}

// SeedFamilies adds count families to the database. Their access tokens last 15 minutes.
func (c *Cluster) SeedFamilies(ctx context.Context, count int) ([]Family, error) {
	if err := c.App.Contests.ScheduleAhead(ctx); err != nil {
		return nil, err
	}
	first := c.familyCount
	// The next call starts a new class.
	c.familyCount += (count + classSize - 1) / classSize * classSize
	var script strings.Builder
	if err := familiesTemplate.Execute(&script, map[string]int{"First": first, "Last": first + count - 1, "ClassSize": classSize}); err != nil {
		return nil, err
	}
	for _, statements := range []string{script.String(), "VACUUM ANALYZE", "CHECKPOINT"} {
		if _, err := c.Pool.Exec(ctx, statements); err != nil {
			return nil, fmt.Errorf("seed families: %w", err)
		}
	}
	return c.buildFamilies(first, count)
}

func (c *Cluster) buildFamilies(first, count int) ([]Family, error) {
	var families []Family
	var class *Class
	for number := first; number < first+count; number++ {
		if classIndex := number / classSize; number%classSize == 0 {
			teacherToken, err := c.tokens.SignAccessToken(deriveID("teacher", classIndex))
			if err != nil {
				return nil, err
			}
			class = &Class{
				ID: deriveID("class", classIndex), Code: fmt.Sprintf("%06d", classIndex),
				TeacherToken: teacherToken, WeeklyContestID: deriveID("weekly", classIndex),
			}
		}
		accessToken, err := c.tokens.SignAccessToken(deriveID("parent", number))
		if err != nil {
			return nil, err
		}
		families = append(families, Family{
			AccessToken: accessToken, RefreshToken: "refresh" + strconv.Itoa(number), ChildID: deriveID("child", number), Class: class,
		})
	}
	return families, nil
}

func deriveID(name string, number int) uuid.UUID {
	return md5.Sum([]byte(name + strconv.Itoa(number)))
}
