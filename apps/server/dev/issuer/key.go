package issuer

import (
	"crypto/rand"
	"crypto/rsa"
	"errors"
	"sync"

	"github.com/lestrrat-go/jwx/v3/jwk"
)

const rsaKeyBits = 2048

type signingKey struct {
	id         string
	privateKey *rsa.PrivateKey
	publicKey  jwk.Key
}

// The issuers of one process start with the same key, because generating one is slow.
var getInitialKey = sync.OnceValues(generateSigningKey)

func generateSigningKey() (*signingKey, error) {
	privateKey, err := rsa.GenerateKey(rand.Reader, rsaKeyBits)
	if err != nil {
		return nil, err
	}
	publicKey, err := jwk.Import(&privateKey.PublicKey)
	if err != nil {
		return nil, err
	}
	key := &signingKey{id: rand.Text(), privateKey: privateKey, publicKey: publicKey}
	return key, errors.Join(publicKey.Set(jwk.KeyIDKey, key.id), publicKey.Set(jwk.AlgorithmKey, "RS256"))
}
