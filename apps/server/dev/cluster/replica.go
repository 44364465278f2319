package cluster

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"strings"
)

// Replica is one `sankalp serve` process.
type Replica struct {
	Address string

	cluster     *Cluster
	port        int
	environment []string
	process     *process
}

// StartReplica uses the production defaults, with overrides in the form NAME=value.
// No account of a cluster has an Apple token or a mail address, so neither service is contacted.
func (c *Cluster) StartReplica(ctx context.Context, overrides ...string) (*Replica, error) {
	port := c.ports.FirstHTTP + 2*len(c.replicas)
	apple := c.App.Issuer.Config
	replica := &Replica{Address: formatAddress(port), cluster: c, port: port, environment: append([]string{
		"HTTP_ADDR=" + formatAddress(port),
		"METRICS_ADDR=" + formatAddress(port+1),
		"DATABASE_URL=" + c.Postgres.URL(),
		"REDIS_URL=redis://" + formatAddress(c.ports.Redis),
		"TOKEN_SECRET=" + secret,
		"ENCRYPTION_SECRET=" + secret,
		"MEDIA_SECRET=" + secret,
		"MEDIA_DIRECTORY=" + c.getPath("media"),
		"CONTACT_EMAIL=privacy@sankalp.example",
		"MAIL_FROM=mail@sankalp.example",
		"SMTP_HOST=smtp.invalid",
		"APPLE_BUNDLE_ID=" + apple.BundleID,
		"APPLE_SERVICES_ID=" + apple.ServicesID,
		"APPLE_REDIRECT_URI=" + apple.RedirectURI,
		"APPLE_TEAM_ID=" + apple.TeamID,
		"APPLE_KEY_ID=" + apple.KeyID,
		"APPLE_PRIVATE_KEY=" + apple.PrivateKey,
	}, overrides...)}
	if err := replica.Restart(ctx); err != nil {
		return nil, err
	}
	c.replicas = append(c.replicas, replica)
	return replica, nil
}

// Restart kills the process if it is running, and starts a new one at the same address.
func (r *Replica) Restart(ctx context.Context) (err error) {
	r.Kill()
	command := exec.CommandContext(ctx, r.cluster.getPath("sankalp"), "serve")
	command.Env = r.environment
	r.process, err = startProcess(ctx, command, r.cluster.getPath(fmt.Sprintf("replica-%d.log", r.port)), r.port)
	return err
}

// Kill sends SIGKILL, so requests in progress get no response.
func (r *Replica) Kill() {
	if r.process != nil {
		r.process.kill()
	}
}

// ReadPeakMemoryBytes returns the largest resident set since the process started. It needs Linux.
func (r *Replica) ReadPeakMemoryBytes() (int, error) {
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", r.process.command.Process.Pid))
	if err != nil {
		return 0, err
	}
	_, value, _ := strings.Cut(string(status), "VmHWM:")
	var kibibytes int
	_, err = fmt.Sscan(value, &kibibytes)
	return kibibytes * 1024, err
}
